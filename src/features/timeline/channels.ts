import { type Contact, listEmails, listPhones } from "@kithline/domain/contacts/contact";
import type { InteractionKind } from "@kithline/domain/timeline/entry";
import type { LucideIcon } from "lucide-react-native";
import MailIcon from "lucide-react-native/icons/mail";
import MessageCircleIcon from "lucide-react-native/icons/message-circle";
import MessageSquareIcon from "lucide-react-native/icons/message-square";
import PhoneIcon from "lucide-react-native/icons/phone";
import SendIcon from "lucide-react-native/icons/send";
import type { Tone } from "core/theme/theme";
import type { Channel } from "./channel-urls";

interface ChannelDisplay {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  /** The kind of entry that "Log this?" offers. */
  kind: InteractionKind;
  failureMessage: string;
}

export const CHANNEL_DISPLAYS: Record<Channel, ChannelDisplay> = {
  call: {
    label: "Call",
    icon: PhoneIcon,
    tone: "blue",
    kind: "call",
    failureMessage: "No app on this device can make calls.",
  },
  sms: {
    label: "SMS",
    icon: MessageSquareIcon,
    tone: "violet",
    kind: "message",
    failureMessage: "No app on this device can send text messages.",
  },
  email: {
    label: "Email",
    icon: MailIcon,
    tone: "red",
    kind: "email",
    failureMessage: "No app on this device can send email.",
  },
  whatsapp: {
    label: "WhatsApp",
    icon: MessageCircleIcon,
    tone: "accent",
    kind: "message",
    failureMessage: "WhatsApp isn't installed on this device.",
  },
  telegram: {
    label: "Telegram",
    icon: SendIcon,
    tone: "blue",
    kind: "message",
    failureMessage: "Telegram isn't installed on this device.",
  },
};

export interface ChannelTarget {
  channel: Channel;
  /** A phone number or an email address, as saved. */
  address: string;
}

export function listChannelTargets(
  contact: Contact,
  channels: readonly Channel[],
): ChannelTarget[] {
  return channels.flatMap((channel) => {
    const addresses = channel === "email" ? listEmails(contact) : listPhones(contact);
    return addresses.map((address) => ({ channel, address }));
  });
}
