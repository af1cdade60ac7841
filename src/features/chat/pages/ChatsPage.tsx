import { conversationCollection } from "@kithline/domain/chat/conversation";
import { foldText, joinNonEmpty } from "@kithline/domain/text";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import MessagesSquareIcon from "lucide-react-native/icons/messages-square";
import SearchIcon from "lucide-react-native/icons/search";
import SquarePenIcon from "lucide-react-native/icons/square-pen";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { layout, spacing } from "core/theme/theme";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { FillScrollView } from "shared/components/FillScrollView";
import { IconButton } from "shared/components/IconButton";
import { List } from "shared/components/List";
import { SearchField } from "shared/components/SearchField";
import { SkeletonList } from "shared/components/Skeleton";
import { Column, Row } from "shared/components/Stack";
import { useNow } from "shared/hooks/use-now";
import { type ChatSummary, selectChatSummaries } from "store/chat/selectors";
import { useIsLoading } from "store/records/use-records";
import { useAppSelector } from "store/use-store";
import { ChatRow } from "../components/ChatRow";
import { useNewMessageSheet } from "../hooks/use-new-message-sheet";

function filterChats(chats: ChatSummary[], searchText: string): ChatSummary[] {
  const query = foldText(searchText.trim());
  if (query === "") return chats;
  return chats.filter(({ member }) =>
    foldText(joinNonEmpty([member.name, member.company], " ")).includes(query),
  );
}

export function ChatsPage(): ReactNode {
  const now = useNow();
  const { openPage } = useAppNavigation();
  const openNewMessage = useNewMessageSheet();
  const isLoading = useIsLoading(conversationCollection);
  const chats = useAppSelector(selectChatSummaries);
  const [searchText, setSearchText] = useState("");
  const matches = useMemo(() => filterChats(chats, searchText), [chats, searchText]);
  const openBroadcast = (): void => openPage("Broadcast");

  if (isLoading) return <SkeletonList />;
  if (chats.length === 0) {
    return (
      <FillScrollView>
        <EmptyState
          icon={MessagesSquareIcon}
          tone="blue"
          title="No chats yet"
          message="Follow up with someone you've met, or write to many people at once."
        >
          <Column gap="sm">
            <Button icon={SquarePenIcon} label="New message" onPress={openNewMessage} />
            <Button
              variant="secondary"
              icon={MegaphoneIcon}
              label="Broadcast"
              onPress={openBroadcast}
            />
          </Column>
        </EmptyState>
      </FillScrollView>
    );
  }
  return (
    <Column fill>
      <Row gutter gap="sm" style={styles.toolbar}>
        <Column fill>
          <SearchField
            label="Search chats"
            placeholder="Search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        <IconButton
          icon={MegaphoneIcon}
          label="Broadcast"
          size={layout.controlHeight}
          onPress={openBroadcast}
        />
        <IconButton
          variant="primary"
          icon={SquarePenIcon}
          label="New message"
          size={layout.controlHeight}
          onPress={openNewMessage}
        />
      </Row>
      <List
        data={matches}
        extraData={now}
        keyExtractor={(chat) => chat.member.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ChatRow chat={item} now={now} />}
        ListEmptyComponent={
          <EmptyState
            icon={SearchIcon}
            title="No chats match"
            message="Try another name or company."
          />
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.sm },
});
