import { joinNonEmpty } from "@kithline/domain/text";
import { AccessibilityInfo } from "react-native";
import { useServices } from "core/services/use-services";
import type { VerdictDisplay } from "../verdict-display";

/** Returns a function that plays a verdict's haptic and reads it to a screen reader. */
export function useAnnounceVerdict(): (display: VerdictDisplay) => void {
  const services = useServices();
  return ({ haptic, headline, guestName }) => {
    if (haptic) services.playHaptic(haptic);
    AccessibilityInfo.announceForAccessibility(joinNonEmpty([headline, guestName], ". "));
  };
}
