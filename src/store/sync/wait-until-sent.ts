import { createOfflineError } from "shared/api/api-errors";
import { selectIsOnline } from "store/network/slice";
import type { AppThunk } from "store/types";
import { selectOutboxEntries } from "./selectors";

const SEND_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 50;

/** Resolves once no queued write changes any of `recordIds`. Rejects when one cannot be sent. */
export function waitUntilSent(recordIds: ReadonlySet<string>): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { engine }) => {
    const hasQueuedWrite = (): boolean =>
      selectOutboxEntries(getState()).some(
        ({ refusal, writtenIds }) => !refusal && writtenIds.some((id) => recordIds.has(id)),
      );
    if (!hasQueuedWrite()) return;

    const deadline = performance.now() + SEND_TIMEOUT_MS;
    await engine?.syncNow();
    while (hasQueuedWrite()) {
      if (!selectIsOnline(getState()) || performance.now() > deadline) throw createOfflineError();
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  };
}
