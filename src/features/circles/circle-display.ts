import type { Circle } from "@kithline/domain/circles/circle";
import { joinNonEmpty } from "@kithline/domain/text";
import type { LucideIcon } from "lucide-react-native";
import FolderIcon from "lucide-react-native/icons/folder";
import GlobeIcon from "lucide-react-native/icons/globe";
import LockIcon from "lucide-react-native/icons/lock";
import TicketIcon from "lucide-react-native/icons/ticket";
import type { Tone } from "core/theme/theme";
import { formatCount } from "shared/utils/format";

/** What my own circles, previews and invitations have in common. */
export type DisplayedCircle = Pick<Circle, "name" | "description" | "visibility"> &
  Partial<Pick<Circle, "eventId" | "isDetached" | "memberCount">>;

interface CircleKind {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

const CIRCLE_KINDS = {
  private: { label: "Private", icon: LockIcon, tone: "accent" },
  public: { label: "Public", icon: GlobeIcon, tone: "blue" },
  event: { label: "Event", icon: TicketIcon, tone: "violet" },
  detached: { label: "Only you", icon: FolderIcon, tone: "neutral" },
} satisfies Record<string, CircleKind>;

export function getCircleKind(circle: DisplayedCircle): CircleKind {
  if (circle.isDetached) return CIRCLE_KINDS.detached;
  return CIRCLE_KINDS[circle.eventId ? "event" : circle.visibility];
}

/** Formats as "Private · 24 members". */
export function formatCircleSummary(circle: DisplayedCircle): string {
  const { memberCount, isDetached } = circle;
  const members = memberCount !== undefined && !isDetached && formatCount(memberCount, "member");
  return joinNonEmpty([getCircleKind(circle).label, members], " · ");
}
