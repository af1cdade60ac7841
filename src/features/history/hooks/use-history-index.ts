import { contactCollection } from "@kithline/domain/contacts/contact";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { showErrorToast } from "shared/components/Toast";
import { useNow } from "shared/hooks/use-now";
import { useIsLoading, useTable } from "store/records/use-records";
import { buildHistoryIndex, type HistoryIndex } from "../history-index";

// A query client lives as long as one member's session, so signing out releases the index.
const latestBuilds = new WeakMap<QueryClient, Promise<HistoryIndex | undefined>>();

/** Returns `undefined` until the first build ends. Pages share one index, and builds are serial. */
export function useHistoryIndex(): HistoryIndex | undefined {
  const queryClient = useQueryClient();
  const contacts = useTable(contactCollection);
  const entries = useTable(timelineCollection);
  const areContactsLoading = useIsLoading(contactCollection);
  const isLoading = useIsLoading(timelineCollection) || areContactsLoading;
  const { zoneName } = useNow();
  const [index, setIndex] = useState<HistoryIndex>();

  useEffect(() => {
    if (isLoading) return;
    let isStale = false;
    const previousBuild = latestBuilds.get(queryClient);

    async function updateIndex(): Promise<HistoryIndex | undefined> {
      const previousIndex = await previousBuild;
      if (isStale) return previousIndex;
      const updatedIndex = await buildHistoryIndex({ contacts, entries, zoneName }, previousIndex);
      setIndex(updatedIndex);
      return updatedIndex;
    }

    latestBuilds.set(queryClient, updateIndex());
    return () => {
      isStale = true;
    };
  }, [contacts, entries, isLoading, queryClient, zoneName]);

  return index;
}

/** Runs a time-sliced query, and keeps the previous result until the next one is ready. */
export function useHistoryQuery<Input, Result>(
  index: HistoryIndex | undefined,
  runQuery: (index: HistoryIndex, input: Input, signal: AbortSignal) => Promise<Result>,
  input: Input,
): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    if (!index) return;
    const controller = new AbortController();
    runQuery(index, input, controller.signal).then((value) => {
      if (!controller.signal.aborted) setResult(value);
    }, showErrorToast);
    return () => controller.abort();
  }, [index, input, runQuery]);
  return result;
}
