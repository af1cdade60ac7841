import { CODE_EXPIRED } from "@kithline/domain/errors";
import { suggestionCollection } from "@kithline/domain/exchange/suggestion";
import { compareNewestFirst } from "@kithline/domain/instants";
import { type ReactNode, useState } from "react";
import { Button } from "shared/components/Button";
import { Panel } from "shared/components/Panel";
import { useTable } from "store/records/use-records";
import { useUnsentScans, useWaitingScans } from "../hooks/use-unsent-scans";
import { SuggestionRow } from "./SuggestionRow";
import { UnsentScanRow } from "./UnsentScanRow";

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

/** The exchanges that are not finished: cards shared back, and expired or waiting scans. */
export function ExchangeNotices(): ReactNode {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const suggestions = [...useTable(suggestionCollection).list()].sort((first, second) =>
    compareNewestFirst(first.metAt, second.metAt),
  );
  const expiredScans = useUnsentScans().filter((entry) => entry.refusal?.code === CODE_EXPIRED);
  const waitingScans = useWaitingScans();
  const items = [...suggestions, ...expiredScans, ...[...waitingScans].reverse()];
  if (items.length === 0) return null;

  return (
    <Panel isPadded={false}>
      {items.slice(0, rowLimit).map((item, index) => {
        const hasDivider = index < items.length - 1;
        return "metAt" in item ? (
          <SuggestionRow key={item.id} suggestion={item} hasDivider={hasDivider} />
        ) : (
          <UnsentScanRow key={item.id} entry={item} hasDivider={hasDivider} />
        );
      })}
      {items.length > rowLimit && (
        <Button
          variant="link"
          label={`Show ${Math.min(items.length - rowLimit, PAGE_SIZE)} more`}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </Panel>
  );
}
