import type { Contact, ContactSource } from "@kithline/domain/contacts/contact";
import type { TimelineItem } from "@kithline/domain/timeline/item";
import { isMeetingOrigin } from "@kithline/domain/timeline/origin";
import type { LucideIcon } from "lucide-react-native";
import CompassIcon from "lucide-react-native/icons/compass";
import DownloadIcon from "lucide-react-native/icons/download";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import TicketIcon from "lucide-react-native/icons/ticket";
import UserPlusIcon from "lucide-react-native/icons/user-plus";
import type { Tone } from "core/theme/theme";
import { KIND_DISPLAYS } from "./entry-kinds";

const SOURCE_DISPLAYS: Record<ContactSource, { label: string; icon: LucideIcon; phrase: string }> =
  {
    qr: { label: "QR code", icon: QrCodeIcon, phrase: "from a code" },
    manual: { label: "By hand", icon: UserPlusIcon, phrase: "by hand" },
    discover: { label: "Discover", icon: CompassIcon, phrase: "from Discover" },
    event: { label: "Event", icon: TicketIcon, phrase: "from an event" },
    import: { label: "Import", icon: DownloadIcon, phrase: "from an import" },
  };

export const SOURCE_OPTIONS = Object.entries(SOURCE_DISPLAYS).map(([value, { label }]) => ({
  value: value as ContactSource,
  label,
}));

export function getItemBadge({ kind, contact }: TimelineItem): { icon: LucideIcon; tone: Tone } {
  if (kind === "connection") return { icon: SOURCE_DISPLAYS[contact.source].icon, tone: "accent" };
  const { icon, tone } = KIND_DISPLAYS[kind];
  return { icon, tone };
}

/** Returns the words after "Added", such as "from an import". */
export function formatSourcePhrase({ source, place }: Contact): string {
  return source === "event" && place ? `from ${place}` : SOURCE_DISPLAYS[source].phrase;
}

export function formatOrigin(contact: Contact): string {
  if (!isMeetingOrigin(contact)) return `Added ${formatSourcePhrase(contact)}`;
  return contact.place ? `Met at ${contact.place}` : "First met";
}
