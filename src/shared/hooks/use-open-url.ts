import { useServices } from "core/services/use-services";
import { showToast } from "shared/components/Toast";

/** Returns a function that opens a link in another app, and says so when none handles it. */
export function useOpenUrl(): (url: string, failureMessage?: string) => Promise<boolean> {
  const { externalApps } = useServices();
  return async (url, failureMessage = "No app on this device can open that link.") => {
    const isOpened = await externalApps.openUrl(url);
    if (!isOpened) showToast(failureMessage);
    return isOpened;
  };
}
