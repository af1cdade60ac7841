import { buildWebLink } from "@kithline/domain/codes/codes";
import ShareIcon from "lucide-react-native/icons/share";
import type { ComponentProps, ReactNode } from "react";
import { useServices } from "core/services/use-services";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { Button } from "./Button";
import { showErrorToast, showToast } from "./Toast";

/** Shares the web link of a ticket, a join code or an invite code. */
export function ShareCodeButton({
  code,
  ...buttonProps
}: { code: string } & ComponentProps<typeof Button>): ReactNode {
  const { serverUrl, sharing } = useServices();
  const share = useAsyncAction(async () => {
    const outcome = await sharing.shareText(buildWebLink(serverUrl, code));
    if (outcome === "copied") showToast("Link copied.");
  }, showErrorToast);
  return <Button icon={ShareIcon} {...buttonProps} onPress={() => share.run()} />;
}
