import { buildWebLink } from "@kithline/domain/codes/codes";
import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useServices } from "core/services/use-services";
import { Button } from "shared/components/Button";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";

/** Shares the web link of a ticket code or a join code. */
export function ShareCodeButton({ label, code }: { label: string; code: string }): ReactNode {
  const { serverUrl, sharing } = useServices();
  const share = useAsyncAction(async () => {
    const outcome = await sharing.shareText(buildWebLink(serverUrl, code));
    if (outcome === "copied") showToast("Link copied.");
  }, showErrorToast);
  return <Button icon={ShareIcon} label={label} onPress={() => share.run()} />;
}
