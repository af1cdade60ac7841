import type { EntryKind } from "@kithline/domain/timeline/entry";
import type { LucideIcon } from "lucide-react-native";
import BriefcaseIcon from "lucide-react-native/icons/briefcase";
import CheckIcon from "lucide-react-native/icons/check";
import CoffeeIcon from "lucide-react-native/icons/coffee";
import InboxIcon from "lucide-react-native/icons/inbox";
import MailIcon from "lucide-react-native/icons/mail";
import MessageSquareIcon from "lucide-react-native/icons/message-square";
import PhoneIcon from "lucide-react-native/icons/phone";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import StickyNoteIcon from "lucide-react-native/icons/sticky-note";
import TicketIcon from "lucide-react-native/icons/ticket";
import type { Tone } from "core/theme/theme";

interface KindDisplay {
  label: string;
  plural: string;
  icon: LucideIcon;
  tone: Tone;
  /** Joins the label to a name in History. Defaults to "with". */
  preposition?: string;
  /** Shown above the entry's own summary. */
  caption?: string;
}

export const KIND_DISPLAYS: Record<EntryKind, KindDisplay> = {
  call: { label: "Call", plural: "Calls", icon: PhoneIcon, tone: "blue" },
  meeting: { label: "Meeting", plural: "Meetings", icon: CoffeeIcon, tone: "amber" },
  message: { label: "Message", plural: "Messages", icon: MessageSquareIcon, tone: "blue" },
  email: { label: "Email", plural: "Emails", icon: MailIcon, tone: "red" },
  note: {
    label: "Note",
    plural: "Notes",
    icon: StickyNoteIcon,
    tone: "neutral",
    preposition: "about",
  },
  scan: {
    label: "Scan",
    plural: "Scans",
    icon: QrCodeIcon,
    tone: "accent",
    preposition: "of",
    caption: "You scanned their code.",
  },
  role_change: {
    label: "New role",
    plural: "New roles",
    icon: BriefcaseIcon,
    tone: "violet",
    preposition: "for",
  },
  message_received: {
    label: "Message received",
    plural: "Received",
    icon: InboxIcon,
    tone: "neutral",
    preposition: "from",
  },
  reminder_done: {
    label: "Reminder done",
    plural: "Reminders",
    icon: CheckIcon,
    tone: "accent",
    preposition: "for",
  },
  shared_event: { label: "Shared event", plural: "Events", icon: TicketIcon, tone: "violet" },
};

export const DISPLAYED_KINDS = Object.keys(KIND_DISPLAYS) as EntryKind[];

/** The kinds that a member logs by hand. The app writes the others. */
export const MANUAL_KINDS: readonly EntryKind[] = ["call", "meeting", "message", "email", "note"];
