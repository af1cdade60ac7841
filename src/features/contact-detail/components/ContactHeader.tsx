import type { Contact } from "@kithline/domain/contacts/contact";
import SendIcon from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDrawer } from "core/drawer/use-drawer";
import { Slot } from "core/features/Slot";
import { layout, spacing } from "core/theme/theme";
import { ChannelButton, MessengerSheet } from "features/timeline";
import { Avatar } from "shared/components/Avatar";
import { Banner } from "shared/components/Banner";
import { IconButton } from "shared/components/IconButton";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatDate } from "shared/utils/dates";
import { formatHeadline } from "shared/utils/format";
import { MessageButton } from "./MessageButton";

const BANNER_HEIGHT = 108;
const AVATAR_SIZE = 68;

export function ContactHeader({ contact }: { contact: Contact }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { openDrawer } = useDrawer();
  const headline = formatHeadline(contact);

  function openMessengers(): void {
    openDrawer(
      <MessengerSheet
        contact={contact}
        title="Open in a messenger"
        channels={["sms", "whatsapp", "telegram"]}
      />,
    );
  }

  return (
    <Column>
      <Banner height={top + BANNER_HEIGHT} />
      <Row style={styles.avatar}>
        <Avatar person={contact} size={AVATAR_SIZE} hasOutline />
      </Row>
      <Column gutter gap="md">
        <Column gap="xs">
          <Text variant="display" role="heading" selectable>
            {contact.name}
          </Text>
          {headline ? (
            <Text variant="small" color="secondary" selectable>
              {headline}
            </Text>
          ) : null}
          <Row wrap gap="sm">
            <Slot name="contactBadges" contact={contact} />
            <Text variant="caption" color="hint">
              Connected since {formatDate(contact.connectedAt)}
            </Text>
          </Row>
        </Column>
        <Row gap="sm">
          <MessageButton contact={contact} />
          <ChannelButton contact={contact} channel="call" />
          <ChannelButton contact={contact} channel="email" />
          <IconButton
            icon={SendIcon}
            label="Open in a messenger"
            size={layout.controlHeight}
            onPress={openMessengers}
          />
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  avatar: { marginTop: -AVATAR_SIZE / 2, paddingLeft: layout.gutter - spacing.xs },
});
