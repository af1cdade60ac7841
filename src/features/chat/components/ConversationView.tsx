import { getConversationId } from "@kithline/domain/chat/conversation";
import type { Card } from "@kithline/domain/profile/card";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useRef } from "react";
import type { FlatList } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { layout } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Avatar } from "shared/components/Avatar";
import { IconButton } from "shared/components/IconButton";
import { Notice } from "shared/components/Notice";
import { Page } from "shared/components/Page";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { Touchable } from "shared/components/Touchable";
import { formatHeadline } from "shared/utils/format";
import { selectIsOnline } from "store/network/slice";
import { selectContactForMember } from "store/records/selectors";
import { useUser } from "store/session/use-user";
import { useAppSelector } from "store/use-store";
import type { MessageRow } from "../message-rows";
import { Composer } from "./Composer";
import { ConversationMenu } from "./ConversationMenu";
import { MessageList } from "./MessageList";

function MemberTitle({ member, onPress }: { member: Card; onPress: () => void }): ReactNode {
  const headline = formatHeadline(member);
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <Avatar person={member} size={layout.touchTarget} />
        <Column fill>
          <Text weight="semibold" numberOfLines={1}>
            {member.name}
          </Text>
          {headline !== "" && (
            <Text variant="small" color="secondary" numberOfLines={1}>
              {headline}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

export function ConversationView({ member }: { member: Card }): ReactNode {
  const styles = useStyles();
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const listRef = useRef<FlatList<MessageRow>>(null);
  const conversationId = getConversationId(useUser().id, member.id);
  const isOnline = useAppSelector(selectIsOnline);
  const contactId = useAppSelector((state) => selectContactForMember(state, member.id)?.id);

  function openMenu(): void {
    openDrawer(<ConversationMenu member={member} />);
  }

  const openMember = contactId ? () => openPage("Contact", { contactId }) : openMenu;
  const scrollToNewest = (): void => listRef.current?.scrollToOffset({ offset: 0 });

  return (
    <Page
      title={<MemberTitle member={member} onPress={openMember} />}
      right={<IconButton icon={EllipsisIcon} label="More" onPress={openMenu} />}
      footer={<Composer member={member} onSend={scrollToNewest} />}
    >
      <Column fill style={styles.body}>
        {!isOnline && (
          <Notice
            isFullWidth
            tone="amber"
            icon={CloudOffIcon}
            message="Offline. Messages send when you reconnect."
          />
        )}
        <MessageList ref={listRef} conversationId={conversationId} member={member} />
      </Column>
    </Page>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
