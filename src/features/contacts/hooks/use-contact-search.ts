import { type Contact, contactCollection } from "@kithline/domain/contacts/contact";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { useBackgroundTask } from "shared/hooks/use-background-task";
import { useDebouncedValue } from "shared/hooks/use-debounced-value";
import { useIsLoading, useTable } from "store/records/use-records";
import { getContactSearchIndex } from "store/search/contact-index";
import { createPrefixSearch } from "store/search/prefix-search";
import { parseQuery, type SearchQuery } from "store/search/search-text";
import { findTypoMatches, type TypoMatch } from "store/search/typo-search";
import { useAppDispatch } from "store/use-store";

const TYPO_SEARCH_DELAY_MS = 150;
// A query with this many matches is not misspelled.
const MAX_MATCHES_FOR_TYPO_SEARCH = 10;
const NO_TYPO_MATCHES: readonly TypoMatch[] = [];

export interface ContactSearch {
  /** The text that these results are for. It follows the typed text by one task. */
  text: string;
  /** `null` while the text is blank, when `matches` is every contact. */
  query: SearchQuery | null;
  matches: readonly Contact[];
  typoMatches: readonly TypoMatch[];
  /** More matches may still arrive. */
  isPending: boolean;
}

export function useContactSearch(contacts: readonly Contact[], typedText: string): ContactSearch {
  // The field shows a keystroke before the list is searched and drawn.
  const text = useDebouncedValue(typedText, 0);
  const dispatch = useAppDispatch();
  const [index] = useState(() => dispatch(getContactSearchIndex()));
  const contactTable = useTable(contactCollection);
  const entryTable = useTable(timelineCollection);
  const isTimelineLoading = useIsLoading(timelineCollection);
  useEffect(() => void index.update(contactTable, entryTable), [index, contactTable, entryTable]);
  const snapshot = useSyncExternalStore(index.subscribe, index.getSnapshot);

  const query = useMemo(() => (text.trim() ? parseQuery(text) : null), [text]);
  const findMatches = useMemo(
    () => createPrefixSearch(snapshot.documents, contacts),
    [snapshot, contacts],
  );
  const matches = useMemo(
    () => (query ? findMatches(query) : contacts),
    [findMatches, contacts, query],
  );

  const typoTask = useMemo(() => {
    if (!query || matches.length >= MAX_MATCHES_FOR_TYPO_SEARCH) return null;
    return (signal: AbortSignal) => findTypoMatches(snapshot.documents, contacts, query, signal);
  }, [snapshot, contacts, query, matches]);
  const typoSearch = useBackgroundTask(typoTask, TYPO_SEARCH_DELAY_MS);

  const typoMatches = (!typoSearch.isPending && typoSearch.result) || NO_TYPO_MATCHES;
  const isPending =
    query !== null && (typoSearch.isPending || !snapshot.isComplete || isTimelineLoading);
  return useMemo(
    () => ({ text, query, matches, typoMatches, isPending }),
    [text, query, matches, typoMatches, isPending],
  );
}
