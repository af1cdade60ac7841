import type { Contact } from "@kithline/domain/contacts/contact";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { layout, spacing } from "core/theme/theme";
import { Panel } from "shared/components/Panel";
import { SkeletonList } from "shared/components/Skeleton";
import { Column } from "shared/components/Stack";
import { StatRow } from "shared/components/StatRow";
import { countDaysSince, formatDuration, formatTimeAgo } from "shared/utils/dates";
import type { Timeline } from "../hooks/use-timeline";
import { summarizeConversations } from "../timeline-rows";
import { TimelineFilters } from "./TimelineFilters";

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function formatInterval(dayCount: number | null): string {
  if (dayCount === null) return "No pattern yet";
  return dayCount === 1 ? "Every day" : `Every ${formatDuration(dayCount).replace(/^1 /, "")}`;
}

/** The summary and the filters above one person's timeline. */
export function TimelineHeader({
  contact,
  timeline,
}: {
  contact: Contact;
  timeline: Timeline;
}): ReactNode {
  const { isLoading, items, now } = timeline;
  const { lastSpokeAt, intervalDays } = useMemo(() => summarizeConversations(items), [items]);
  if (isLoading) return <SkeletonList rowCount={4} />;

  const connectedDayCount = countDaysSince(contact.connectedAt, now);
  const stats = [
    {
      label: "Connected",
      value: connectedDayCount > 0 ? formatDuration(connectedDayCount) : "Today",
    },
    {
      label: "Last spoke",
      value: lastSpokeAt ? capitalizeText(formatTimeAgo(lastSpokeAt, now)) : "Not yet",
    },
    { label: "Usually speak", value: formatInterval(intervalDays) },
  ];
  return (
    <Column gap="xs">
      {!timeline.isSearching && (
        <Panel isPadded={false} style={styles.summary}>
          <StatRow stats={stats} valueVariant="small" />
        </Panel>
      )}
      <TimelineFilters timeline={timeline} />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { marginHorizontal: layout.gutter, padding: spacing.md },
});
