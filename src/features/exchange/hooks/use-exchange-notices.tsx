import { CODE_EXPIRED } from "@kithline/domain/errors";
import { suggestionCollection } from "@kithline/domain/exchange/suggestion";
import { compareNewestFirst } from "@kithline/domain/instants";
import type { ReactElement } from "react";
import { useTable } from "store/records/use-records";
import { SuggestionRow } from "../components/SuggestionRow";
import { UnsentScanRow } from "../components/UnsentScanRow";
import { useUnsentScans, useWaitingScans } from "./use-unsent-scans";

/** Returns a row for each unfinished exchange: cards shared back, and expired or waiting scans. */
export function useExchangeNotices(): ReactElement[] {
  const suggestions = [...useTable(suggestionCollection).list()].sort((first, second) =>
    compareNewestFirst(first.metAt, second.metAt),
  );
  const expiredScans = useUnsentScans().filter((entry) => entry.refusal?.code === CODE_EXPIRED);
  const waitingScans = [...useWaitingScans()].reverse();
  const scans = [...expiredScans, ...waitingScans];
  return [
    ...suggestions.map((suggestion) => (
      <SuggestionRow key={suggestion.id} suggestion={suggestion} />
    )),
    ...scans.map((entry) => <UnsentScanRow key={entry.id} entry={entry} />),
  ];
}
