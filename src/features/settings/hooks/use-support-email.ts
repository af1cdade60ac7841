import { aboutRoutes } from "@kithline/domain/about/routes";
import { useEffect } from "react";
import type { Preference } from "store/preferences/slice";
import { usePreference } from "store/preferences/use-preference";
import { useRouteQuery } from "store/sync/use-route-query";

const supportEmailPreference: Preference<string | null> = {
  key: "supportEmail",
  defaultValue: null,
};

/** Returns the server's support address. The last known one is kept for use offline. */
export function useSupportEmail(): string | null {
  const [supportEmail, setSupportEmail] = usePreference(supportEmailPreference);
  const { data } = useRouteQuery(aboutRoutes.getAbout, {});
  useEffect(() => {
    if (data) setSupportEmail(data.supportEmail);
  }, [data, setSupportEmail]);
  return supportEmail;
}
