import { useEffect, useState } from "react";
import { scheduleTask } from "shared/utils/event-loop";

export type BackgroundTask<Result> = (signal: AbortSignal) => Promise<Result>;

interface BackgroundTaskState<Result> {
  /** The result of the last task that finished. While `isPending`, that is an earlier task. */
  result: Result | undefined;
  isPending: boolean;
}

/** Starts the memoised `task` after `delayMs`, and aborts it when `task` changes. */
export function useBackgroundTask<Result>(
  task: BackgroundTask<Result> | null,
  delayMs = 0,
): BackgroundTaskState<Result> {
  const [finished, setFinished] = useState<{ task: BackgroundTask<Result>; result: Result }>();

  useEffect(() => {
    if (!task) return;
    return scheduleTask(async (signal) => {
      const result = await task(signal);
      if (!signal.aborted) setFinished({ task, result });
    }, delayMs);
  }, [task, delayMs]);

  if (!task) return { result: undefined, isPending: false };
  return { result: finished?.result, isPending: finished?.task !== task };
}
