import type { CheckInConflict } from "@kithline/domain/door/conflict";
import type { RejectionReason } from "@kithline/domain/door/verdict";
import type { LucideIcon } from "lucide-react-native";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import CircleXIcon from "lucide-react-native/icons/circle-x";
import HourglassIcon from "lucide-react-native/icons/hourglass";
import ScanLineIcon from "lucide-react-native/icons/scan-line";
import TicketIcon from "lucide-react-native/icons/ticket";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { HapticKind } from "core/services/app-services";
import type { Tone } from "core/theme/theme";
import { getErrorMessage } from "shared/api/api-errors";
import { formatTime } from "shared/utils/dates";
import { formatList } from "shared/utils/format";
import type { CheckInResult } from "./door-thunks";

export interface VerdictDisplay {
  tone: Tone;
  icon: LucideIcon;
  haptic?: HapticKind;
  headline: string;
  guestName?: string;
  detail?: string;
  isAdmission?: boolean;
}

const REJECTION_STYLE = { tone: "red", icon: CircleXIcon, haptic: "error" } as const;

const REJECTION_HEADLINES: Record<RejectionReason, string> = {
  void: "Rejected: void ticket",
  other_event: "Rejected: another event",
  unknown: "Rejected: unknown ticket",
  cancelled: "Rejected: event cancelled",
  turned_away: "Rejected at the door",
};

export const READY_DISPLAY: VerdictDisplay = {
  tone: "neutral",
  icon: ScanLineIcon,
  headline: "Ready to scan",
};

export const CHECKING_DISPLAY: VerdictDisplay = {
  tone: "neutral",
  icon: HourglassIcon,
  headline: "Checking…",
  detail: "Looking for this ticket",
};

export function describeCheckInResult({
  verdict,
  ticket,
  isUnverified,
}: CheckInResult): VerdictDisplay {
  const guestName = ticket?.holderName;
  switch (verdict.outcome) {
    case "checked_in":
      return {
        tone: "accent",
        icon: CircleCheckIcon,
        haptic: "success",
        headline: "Checked in",
        guestName,
        detail: formatTime(verdict.checkedInAt),
        isAdmission: true,
      };
    case "already_checked_in":
      return {
        tone: "amber",
        icon: TriangleAlertIcon,
        haptic: "warning",
        headline: `Already checked in at ${formatTime(verdict.checkedInAt)}`,
        guestName,
      };
    case "rejected": {
      const headline = REJECTION_HEADLINES[verdict.reason];
      if (guestName) return { ...REJECTION_STYLE, headline, guestName };
      const detail = isUnverified
        ? "Not on your saved list. If it's new, scan it again with a signal."
        : "Not on this guest list";
      return { ...REJECTION_STYLE, headline, detail };
    }
  }
}

export function describeNonTicket(isProfileCode: boolean): VerdictDisplay {
  return {
    tone: "blue",
    icon: TicketIcon,
    haptic: "warning",
    headline: "Ask for their ticket",
    detail: isProfileCode ? "That's their profile code" : "That code isn't a ticket",
  };
}

export function describeCheckInFailure(error: unknown): VerdictDisplay {
  return { ...REJECTION_STYLE, headline: "Scan not saved", detail: getErrorMessage(error) };
}

export function formatConflict({ kind, admissionTimes }: CheckInConflict): string {
  const times = formatList(admissionTimes.map(formatTime));
  if (kind === "entry_after_void") return `Got in at ${times}, after the ticket was voided`;
  const { length } = admissionTimes;
  return `Got in ${length === 2 ? "twice" : `${length} times`}, at ${times}`;
}
