import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import UsersIcon from "lucide-react-native/icons/users";
import type { DateTime } from "luxon";
import { memo, type ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { getItemBadge, TimelineInset, TimelineRow } from "features/timeline";
import { Icon } from "shared/components/Icon";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { SectionHeading } from "shared/components/SectionHeading";
import { formatDayHeading, formatTime } from "shared/utils/dates";
import type { HistoryRow } from "../history-rows";
import { formatItemDetail } from "../history-text";
import { FoldedRow } from "./FoldedRow";
import { ItemPersonRow } from "./ItemPersonRow";
import { ItemTitle } from "./ItemTitle";

interface HistoryListItemProps {
  row: HistoryRow;
  now: DateTime;
  onToggleGroup: (key: string) => void;
}

export const HistoryListItem = memo(function HistoryListItem({
  row,
  now,
  onToggleGroup,
}: HistoryListItemProps): ReactNode {
  const { openPage } = useAppNavigation();
  switch (row.type) {
    case "heading":
      return <SectionHeading title={formatDayHeading(row.at, now)} />;
    case "item":
      return (
        <TimelineRow
          {...getItemBadge(row.item)}
          title={<ItemTitle item={row.item} />}
          time={formatTime(row.item.at)}
          paragraphs={[formatItemDetail(row.item)]}
          maxLineCount={3}
          hasConnector={row.hasConnector}
          onPress={() => openPage("Contact", { contactId: row.item.contact.id })}
        />
      );
    case "group":
      return (
        <FoldedRow
          group={row.group}
          isExpanded={row.isExpanded}
          hasConnector={row.hasConnector}
          onPress={() => onToggleGroup(row.key)}
        />
      );
    case "groupItem":
      return (
        <TimelineInset>
          <ItemPersonRow item={row.item} hasDivider={false} />
        </TimelineInset>
      );
    case "placeLink":
      return (
        <TimelineInset>
          <ListRow
            leading={<IconBadge icon={UsersIcon} />}
            title={row.place}
            subtitle="See everyone and follow up"
            trailing={<Icon icon={ChevronRightIcon} color="hint" />}
            hasDivider={false}
            onPress={() => openPage("Place", { place: row.place })}
          />
        </TimelineInset>
      );
  }
});
