import { saveScan } from "@kithline/domain/exchange/commands";
import type { Card } from "@kithline/domain/profile/card";
import { shallowEqual } from "react-redux";
import { type CommandEntry, selectCommandEntries } from "store/sync/selectors";
import { useAppSelector } from "store/use-store";

export type UnsentScan = CommandEntry<typeof saveScan.route, Card | undefined>;

export function useUnsentScans(): UnsentScan[] {
  return useAppSelector((state) => selectCommandEntries(state, saveScan), shallowEqual);
}

/** The scans that were saved before their card arrived, and that the server has not answered. */
export function useWaitingScans(): UnsentScan[] {
  return useUnsentScans().filter((entry) => !entry.context && !entry.refusal);
}
