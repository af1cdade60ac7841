import type { Contact } from "@kithline/domain/contacts/contact";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import type { TimelineItem } from "@kithline/domain/timeline/item";
import type { DateTime } from "luxon";
import { useMemo, useState } from "react";
import { useNow } from "shared/hooks/use-now";
import { getDayNumber } from "shared/utils/day-numbers";
import { useIsLoading, useRecordsBy } from "store/records/use-records";
import {
  buildTimelineRows,
  EMPTY_TIMELINE_FILTER,
  listTimelineItems,
  type TimelineFilter,
  type TimelineListRow,
} from "../timeline-rows";

export interface Timeline {
  isLoading: boolean;
  now: DateTime;
  items: readonly TimelineItem[];
  /** The items that pass `filter`, with headings and gaps. */
  rows: readonly TimelineListRow[];
  filter: TimelineFilter;
  setFilter: (filter: TimelineFilter) => void;
  isSearching: boolean;
  setIsSearching: (isSearching: boolean) => void;
}

export function useTimeline(contact: Contact): Timeline {
  const now = useNow();
  const isLoading = useIsLoading(timelineCollection);
  const entries = useRecordsBy(timelineCollection, "contactId", contact.id);
  const [filter, setFilter] = useState(EMPTY_TIMELINE_FILTER);
  const [isSearching, setIsSearching] = useState(false);
  const items = useMemo(() => listTimelineItems(contact, entries), [contact, entries]);
  const rows = useMemo(
    () => (isLoading ? [] : buildTimelineRows(items, filter, getDayNumber(now.toMillis()))),
    [filter, isLoading, items, now],
  );
  return { isLoading, now, items, rows, filter, setFilter, isSearching, setIsSearching };
}
