import type { Contact } from "@kithline/domain/contacts/contact";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { layout } from "core/theme/theme";
import { IconButton } from "shared/components/IconButton";
import { getFirstName } from "shared/utils/format";
import type { Channel } from "../channel-urls";
import { CHANNEL_DISPLAYS, listChannelTargets } from "../channels";
import { useOpenChannel } from "../hooks/use-open-channel";
import { MessengerSheet } from "./MessengerSheet";

/** Opens `channel` directly when the contact has exactly one address for it, and asks otherwise. */
export function ChannelButton({
  contact,
  channel,
}: {
  contact: Contact;
  channel: Channel;
}): ReactNode {
  const { openDrawer } = useDrawer();
  const openChannel = useOpenChannel(contact);
  const { label, icon } = CHANNEL_DISPLAYS[channel];

  function handlePress(): void {
    const [target, ...otherTargets] = listChannelTargets(contact, [channel]);
    const title = `${label} ${getFirstName(contact.name)}`;
    if (target && otherTargets.length === 0) void openChannel(target);
    else openDrawer(<MessengerSheet contact={contact} title={title} channels={[channel]} />);
  }

  return <IconButton icon={icon} label={label} size={layout.controlHeight} onPress={handlePress} />;
}
