import { joinNonEmpty } from "@kithline/domain/text";
import type { TimelineItem } from "@kithline/domain/timeline/item";
import type { DateTime } from "luxon";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { layout, spacing } from "core/theme/theme";
import { SectionHeading } from "shared/components/SectionHeading";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { countDaysSince, formatDay, formatDayAndMonth, formatDuration } from "shared/utils/dates";
import { useContact } from "store/records/use-records";
import { KIND_DISPLAYS } from "../entry-kinds";
import { useChatLabel } from "../hooks/use-chat-label";
import { formatOrigin, getItemBadge } from "../item-display";
import type { TimelineListRow } from "../timeline-rows";
import { EntrySheet } from "./EntrySheet";
import { OriginSheet } from "./OriginSheet";
import { TimelineInset, TimelineRow } from "./TimelineRow";

export function TimelineListItem({ row, now }: { row: TimelineListRow; now: DateTime }): ReactNode {
  switch (row.type) {
    case "heading":
      return <SectionHeading title={String(row.year)} />;
    case "gap":
      return (
        <Column style={styles.gap}>
          <TimelineInset>
            <Text variant="caption" color="hint" style={styles.gapLabel}>
              {formatDuration(row.dayCount)} without contact
            </Text>
          </TimelineInset>
        </Column>
      );
    case "item":
      return <EditableRow item={row.item} hasConnector={row.hasConnector} now={now} />;
  }
}

interface EditableRowProps {
  item: TimelineItem;
  hasConnector: boolean;
  now: DateTime;
}

function EditableRow({ item, hasConnector, now }: EditableRowProps): ReactNode {
  const { id, kind, at, summary, place, contact } = item;
  const { openDrawer } = useDrawer();
  const introducer = useContact(contact.introducedById);
  const chatLabel = useChatLabel(item);
  const commonProps = {
    ...getItemBadge(item),
    hasConnector,
    // The heading above already has the year.
    time: countDaysSince(at, now) <= 1 ? formatDay(at, now) : formatDayAndMonth(at),
    accessibilityHint: "Opens it for editing",
  };

  if (kind === "connection") {
    return (
      <TimelineRow
        {...commonProps}
        title={formatOrigin(contact)}
        paragraphs={[
          item.entryKind && KIND_DISPLAYS[item.entryKind].caption,
          contact.source === "import" ? place : null,
          introducer && `Introduced by ${introducer.name}.`,
          summary,
        ]}
        onPress={() => openDrawer(<OriginSheet contact={contact} />)}
      />
    );
  }
  const { label, caption } = KIND_DISPLAYS[kind];
  const entry = { id, kind, at, summary, place, contactId: contact.id };
  return (
    <TimelineRow
      {...commonProps}
      title={joinNonEmpty([chatLabel ?? label, place], " at ")}
      paragraphs={[caption, summary]}
      onPress={() => openDrawer(<EntrySheet entry={entry} />)}
    />
  );
}

const styles = StyleSheet.create({
  gap: { paddingBottom: spacing.xs },
  gapLabel: { paddingHorizontal: layout.gutter, paddingBottom: spacing.sm },
});
