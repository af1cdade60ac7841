import type { BarcodeScanningResult } from "expo-camera";
import { useCallback, useEffect, useLayoutEffect, useRef } from "react";

// A code counts as new again once it has been out of view for this long.
const OUT_OF_VIEW_MS = 3_000;
// Two codes in one frame arrive before the first has paused the scanner.
const MIN_REPORT_INTERVAL_MS = 250;

/**
 * Returns a camera callback that reports a code once, however long it stays in view.
 * `onOutOfView` is called when the last reported code would count as new again.
 */
export function useDistinctScans(
  isPaused: boolean,
  onScan: (text: string) => void,
  onOutOfView?: (text: string) => void,
): (result: BarcodeScanningResult) => void {
  const lastSeenTimes = useRef(new Map<string, number>());
  const lastReportedText = useRef<string>(undefined);
  const lastReportTime = useRef(-Infinity);
  const outOfViewTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(outOfViewTimer.current), []);
  // The browser's camera keeps the first callback that it was given, so it must read refs.
  const latest = useRef({ isPaused, onScan, onOutOfView });
  useLayoutEffect(() => {
    latest.current = { isPaused, onScan, onOutOfView };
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
    if (!isStillInView) {
      lastReportedText.current = text;
      lastReportTime.current = now;
      latest.current.onScan(text);
    }
    if (text === lastReportedText.current && latest.current.onOutOfView) {
      clearTimeout(outOfViewTimer.current);
      outOfViewTimer.current = setTimeout(() => latest.current.onOutOfView?.(text), OUT_OF_VIEW_MS);
    }
  }, []);
}
