import { deduplicateBy } from "@kithline/domain/objects";
import { MIN_MEMBER_QUERY_LENGTH, profileRoutes } from "@kithline/domain/profile/routes";
import CompassIcon from "lucide-react-native/icons/compass";
import SearchXIcon from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { loadNextPage, PagedListFooter } from "shared/components/PagedListFooter";
import { usePagedRouteQuery } from "store/sync/use-route-query";
import { MemberRow } from "./MemberRow";

export function MemberResults({ query }: { query: string }): ReactNode {
  const { replacePage } = useAppNavigation();
  const input = query.length >= MIN_MEMBER_QUERY_LENGTH ? { q: query } : null;
  const search = usePagedRouteQuery(profileRoutes.searchMembers, input);
  // A member who joins between two pages shifts a row from the first page to the second.
  const cards = deduplicateBy(search.data ?? [], (card) => card.id);

  function renderEmptyState(): ReactNode {
    if (!input) {
      return (
        <EmptyState
          icon={CompassIcon}
          tone="violet"
          title="Find a member"
          message="You'll see their name and role. The rest stays private until they share their card."
        />
      );
    }
    return (
      <EmptyState
        icon={SearchXIcon}
        title="No members found"
        message="They may not be on Kithline, or may have chosen not to be listed."
      >
        <Button
          variant="secondary"
          label="Manual entry"
          onPress={() => replacePage("NewContact")}
        />
      </EmptyState>
    );
  }

  return (
    <List
      key={query}
      data={cards}
      keyExtractor={(card) => card.id}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={() => loadNextPage(search)}
      ListFooterComponent={
        <PagedListFooter query={search}>{cards.length === 0 && renderEmptyState()}</PagedListFooter>
      }
      renderItem={({ item }) => <MemberRow card={item} />}
    />
  );
}
