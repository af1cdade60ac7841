import type { BarcodeScanningResult } from "expo-camera";
import { useCallback, useLayoutEffect, useRef } from "react";

// A code counts as new again once it has been out of view for this long.
const OUT_OF_VIEW_MS = 3_000;
// Two codes in one frame arrive before the first has paused the scanner.
const MIN_REPORT_INTERVAL_MS = 250;

/** Returns a camera callback that reports a code once, however long it stays in view. */
export function useDistinctScans(
  isPaused: boolean,
  onScan: (text: string) => void,
): (result: BarcodeScanningResult) => void {
  const lastSeenTimes = useRef(new Map<string, number>());
  const lastReportedText = useRef<string>(undefined);
  const lastReportTime = useRef(-Infinity);
  // The browser's camera keeps the first callback that it was given, so it must read refs.
  const latest = useRef({ isPaused, onScan });
  useLayoutEffect(() => {
    latest.current = { isPaused, onScan };
  });

  // The phone often points away while a preview is open, so the timeout restarts when it closes.
  useLayoutEffect(() => {
    const text = lastReportedText.current;
    if (!isPaused && text) lastSeenTimes.current.set(text, performance.now());
  }, [isPaused]);

  return useCallback(({ raw, data }) => {
    // On Android, `data` can be only the display value of a structured code.
    const text = raw ?? data;
    const now = performance.now();
    const isStillInView = now - (lastSeenTimes.current.get(text) ?? -Infinity) < OUT_OF_VIEW_MS;
    const isBusy = latest.current.isPaused || now - lastReportTime.current < MIN_REPORT_INTERVAL_MS;
    if (isBusy && !isStillInView) return;

    lastSeenTimes.current.set(text, now);
    if (isStillInView) return;
    lastReportedText.current = text;
    lastReportTime.current = now;
    latest.current.onScan(text);
  }, []);
}
