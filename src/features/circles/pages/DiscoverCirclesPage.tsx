import type { CirclePreview } from "@kithline/domain/circles/invitation";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { deduplicateBy } from "@kithline/domain/objects";
import { joinNonEmpty } from "@kithline/domain/text";
import SearchXIcon from "lucide-react-native/icons/search-x";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Badge } from "shared/components/Badge";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { Page } from "shared/components/Page";
import { loadNextPage, PagedListFooter } from "shared/components/PagedListFooter";
import { SearchField } from "shared/components/SearchField";
import { Column } from "shared/components/Stack";
import { showErrorToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useDebouncedValue } from "shared/hooks/use-debounced-value";
import { formatCount } from "shared/utils/format";
import { callRouteAndPull } from "store/sync/thunks";
import { usePagedRouteQuery } from "store/sync/use-route-query";
import { useAppDispatch } from "store/use-store";
import { CirclePreviewSheet } from "../components/CirclePreviewSheet";
import { CircleRow } from "../components/CircleRow";
import { useJoinedCircle } from "../hooks/use-joined-circle";
import { useNewCircleSheet } from "../hooks/use-new-circle-sheet";

function PublicCircleRow({ preview }: { preview: CirclePreview }): ReactNode {
  const { id, name, memberCount, description } = preview;
  const dispatch = useAppDispatch();
  const { openDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const joinedCircle = useJoinedCircle(id);
  const join = useAsyncAction(
    () => dispatch(callRouteAndPull(circleRoutes.joinCircle, { id })),
    showErrorToast,
  );

  const members = formatCount(joinedCircle?.memberCount ?? memberCount, "member");
  const rowProps = { circle: preview, subtitle: joinNonEmpty([members, description], " · ") };
  return joinedCircle ? (
    <CircleRow
      {...rowProps}
      trailing={<Badge tone="accent" label="Joined" />}
      onPress={() => openPage("Circle", { circleId: id })}
    />
  ) : (
    <CircleRow
      {...rowProps}
      actions={
        <Button
          variant="secondary"
          size="small"
          label="Join"
          aria-label={`Join ${name}`}
          disabled={join.isPending}
          onPress={() => join.run()}
        />
      }
      onPress={() => {
        Keyboard.dismiss();
        openDrawer(<CirclePreviewSheet preview={preview} />);
      }}
    />
  );
}

export function DiscoverCirclesPage(): ReactNode {
  const openNewCircleSheet = useNewCircleSheet();
  const [searchText, setSearchText] = useState("");
  const query = useDebouncedValue(searchText.trim());
  const search = usePagedRouteQuery(circleRoutes.searchCircles, { q: query });
  // A circle that shrinks between two pages can appear on both.
  const previews = deduplicateBy(search.data ?? [], (preview) => preview.id);

  const footer = (
    <PagedListFooter query={search}>
      {previews.length === 0 && (
        <EmptyState
          icon={SearchXIcon}
          title="No circles found"
          message="Only public circles are listed. To join a private one, ask a member for an invitation."
        >
          <Button variant="secondary" label="Create a circle" onPress={openNewCircleSheet} />
        </EmptyState>
      )}
    </PagedListFooter>
  );
  return (
    <Page title="Discover circles">
      <Column fill gap="sm">
        <Column gutter>
          <SearchField
            label="Search circles"
            placeholder="Name or topic"
            value={searchText}
            onChangeText={setSearchText}
          />
        </Column>
        <List
          key={query}
          data={previews}
          keyExtractor={(preview) => preview.id}
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          onEndReached={() => loadNextPage(search)}
          ListFooterComponent={footer}
          renderItem={({ item }) => <PublicCircleRow preview={item} />}
        />
      </Column>
    </Page>
  );
}
