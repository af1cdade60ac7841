import type { ScanResult } from "@kithline/domain/exchange/meeting";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { showToast } from "shared/components/Toast";

/** Returns a function that confirms a save. `name` is `undefined` while the card is awaited. */
export function useSavedToast(): (result: ScanResult, name: string | undefined) => void {
  const { openPage } = useAppNavigation();
  return ({ outcome, contactId }, name) => {
    if (!contactId) return;
    const message = name
      ? `${name} ${outcome === "added" ? "added" : "updated"}.`
      : "Saved. Their card will follow when there's signal.";
    showToast(message, { label: "View", onPress: () => openPage("Contact", { contactId }) });
  };
}
