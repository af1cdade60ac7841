import { useEffect, useMemo, useState } from "react";

const ITEMS_PER_TASK = 6;
// FlashList mounts about this many rows, and recycles them for the rest.
const MOUNTED_ITEM_COUNT = 24;

/**
 * Lets a short list grow by a few items per task. Mounting a row costs several times more than
 * recycling one, so a screenful at once would delay the next keystroke of a search.
 */
export function useGradualItems<Item>(items: readonly Item[]): readonly Item[] {
  const targetCount = Math.min(items.length, MOUNTED_ITEM_COUNT);
  const [mountedCount, setMountedCount] = useState(targetCount);
  const count = Math.min(mountedCount + ITEMS_PER_TASK, targetCount);

  useEffect(() => {
    const timer = setTimeout(() => setMountedCount(count));
    return () => clearTimeout(timer);
  }, [count]);

  return useMemo(
    () => (count < targetCount ? items.slice(0, count) : items),
    [count, items, targetCount],
  );
}
