import type { Contact } from "@kithline/domain/contacts/contact";
import { joinNonEmpty } from "@kithline/domain/text";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { getFirstName } from "shared/utils/format";
import type { Channel } from "../channel-urls";
import { CHANNEL_DISPLAYS, listChannelTargets } from "../channels";
import { useOpenChannel } from "../hooks/use-open-channel";

const MESSAGE_CHANNELS: readonly Channel[] = ["sms", "email", "whatsapp", "telegram"];

interface MessengerSheetProps {
  contact: Contact;
  title?: string;
  channels?: readonly Channel[];
}

/** Offers each outside app for each of the contact's phones and emails. */
export function MessengerSheet({
  contact,
  title = `Message ${getFirstName(contact.name)}`,
  channels = MESSAGE_CHANNELS,
}: MessengerSheetProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const openChannel = useOpenChannel(contact);
  const targets = listChannelTargets(contact, channels);

  if (targets.length === 0) {
    const missingFields = joinNonEmpty(
      [
        channels.some((channel) => channel !== "email") && "phone number",
        channels.includes("email") && "email address",
      ],
      " or ",
    );
    return (
      <Sheet title={title} description={`You have no ${missingFields} for them yet.`}>
        <Button
          label="Edit contact"
          onPress={() => {
            closeDrawer();
            openPage("EditContact", { contactId: contact.id });
          }}
        />
      </Sheet>
    );
  }
  return (
    <Sheet isList title={title}>
      {targets.map((target, index) => {
        const { label, icon, tone } = CHANNEL_DISPLAYS[target.channel];
        return (
          <MenuItem
            key={index}
            icon={icon}
            tone={tone}
            label={label}
            description={target.address}
            onPress={() => openChannel(target)}
          />
        );
      })}
    </Sheet>
  );
}
