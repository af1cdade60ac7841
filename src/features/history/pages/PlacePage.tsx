import { joinNonEmpty } from "@kithline/domain/text";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Slot } from "core/features/Slot";
import type { PageProps } from "core/navigation/routes";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { IconBadge } from "shared/components/IconBadge";
import { List } from "shared/components/List";
import { Page } from "shared/components/Page";
import { ScrollPage } from "shared/components/ScrollPage";
import { SectionHeading } from "shared/components/SectionHeading";
import { Sheet } from "shared/components/Sheet";
import { SkeletonList } from "shared/components/Skeleton";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useNow } from "shared/hooks/use-now";
import { formatDayHeading } from "shared/utils/dates";
import { formatCount } from "shared/utils/format";
import { ItemPersonRow } from "../components/ItemPersonRow";
import { useHistoryIndex, useHistoryQuery } from "../hooks/use-history-index";
import { buildPlaceRows } from "../place-rows";

export function PlacePage({ route }: PageProps<"Place">): ReactNode {
  const { place } = route.params;
  const { openDrawer } = useDrawer();
  const { replacePage } = useAppNavigation();
  const now = useNow();
  const result = useHistoryQuery(useHistoryIndex(), buildPlaceRows, place);

  if (!result?.contacts.length) {
    return (
      <ScrollPage title="Place">
        {result ? (
          <EmptyState
            icon={MapPinIcon}
            title="Nobody here"
            message={`None of your contacts is from ${place}.`}
          >
            <Button
              variant="secondary"
              label="Open History"
              onPress={() => replacePage("History")}
            />
          </EmptyState>
        ) : (
          <SkeletonList />
        )}
      </ScrollPage>
    );
  }

  const { rows, contacts, dayCount } = result;
  const peopleLabel = formatCount(contacts.length, "person", "people");

  function openFollowUpMenu(): void {
    openDrawer(
      <Sheet isList title="Follow up" description={`${peopleLabel} from ${place}`}>
        <Slot name="contactGroupMenu" contacts={contacts} />
      </Sheet>,
    );
  }

  const header = (
    <Row gutter gap="md">
      <IconBadge icon={MapPinIcon} tone="violet" size={56} />
      <Column fill>
        <Text variant="display" role="heading">
          {place}
        </Text>
        <Text variant="small" color="secondary">
          {joinNonEmpty([peopleLabel, dayCount > 1 && formatCount(dayCount, "day")], " over ")}
        </Text>
      </Column>
    </Row>
  );

  return (
    <Page
      title="Place"
      footer={<Button label={`Follow up with ${peopleLabel}`} onPress={openFollowUpMenu} />}
    >
      <List
        data={rows}
        keyExtractor={({ type, item }) => `${type}/${item.id}`}
        getItemType={(row) => row.type}
        renderItem={({ item: { type, item } }) =>
          type === "heading" ? (
            <SectionHeading title={formatDayHeading(item.at, now)} />
          ) : (
            <ItemPersonRow item={item} hasDivider />
          )
        }
        ListHeaderComponent={header}
      />
    </Page>
  );
}
