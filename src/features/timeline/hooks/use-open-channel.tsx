import type { Contact } from "@kithline/domain/contacts/contact";
import { useDrawer } from "core/drawer/use-drawer";
import { useServices } from "core/services/use-services";
import { showToast } from "shared/components/Toast";
import { useOpenUrl } from "shared/hooks/use-open-url";
import { useUser } from "store/session/use-user";
import { getServerNow } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { buildChannelUrl } from "../channel-urls";
import { CHANNEL_DISPLAYS, type ChannelTarget } from "../channels";
import { LogPromptSheet } from "../components/LogPromptSheet";

/** Returns a function that opens another app, and asks "Log this?" when the member returns. */
export function useOpenChannel(contact: Contact): (target: ChannelTarget) => Promise<void> {
  const { subscribeToForeground } = useServices();
  const { openDrawer } = useDrawer();
  const { region } = useUser();
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();

  function waitForForeground(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = subscribeToForeground(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return async ({ channel, address }) => {
    const { label, kind, failureMessage } = CHANNEL_DISPLAYS[channel];
    const url = buildChannelUrl(channel, address, region);
    if (!url) return showToast(`${label} needs a full number with its country code.`);

    const at = dispatch(getServerNow());
    // Subscribing first matters: the app can be suspended before `openUrl` resolves.
    const foregroundPromise = waitForForeground();
    if (!(await openUrl(url, failureMessage))) return;
    await foregroundPromise;
    openDrawer(<LogPromptSheet contact={contact} kind={kind} at={at} />);
  };
}
