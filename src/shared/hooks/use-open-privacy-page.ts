import { PRIVACY_PAGE_PATH } from "@kithline/domain/about/routes";
import { useServices } from "core/services/use-services";
import { useOpenUrl } from "./use-open-url";

export function useOpenPrivacyPage(): () => void {
  const { serverUrl } = useServices();
  const openUrl = useOpenUrl();
  return () => void openUrl(`${serverUrl}${PRIVACY_PAGE_PATH}`);
}
