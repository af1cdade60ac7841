import { useEffect, useMemo, useState } from "react";
import { useDebouncedValue } from "./use-debounced-value";

const ITEMS_PER_TASK = 4;
const ITEM_COUNT_WHILE_TYPING = 8;
// FlashList mounts about this many rows, and recycles them for the rest.
const MOUNTED_ITEM_COUNT = 28;
const TYPING_PAUSE_MS = 300;

/**
 * Spreads the drawing of search results over several tasks, so that none delays a keystroke. The
 * list grows by a few items per task, and stops at what fits above the keyboard until `searchText`
 * has settled. With `startsEmpty`, its first items are spread out too.
 */
export function useGradualItems<Item>(
  items: readonly Item[],
  searchText: string,
  { startsEmpty = false } = {},
): readonly Item[] {
  const isTyping = useDebouncedValue(searchText, TYPING_PAUSE_MS) !== searchText;
  const maxCount = isTyping ? ITEM_COUNT_WHILE_TYPING : MOUNTED_ITEM_COUNT;
  const targetCount = Math.min(items.length, maxCount);
  const [mountedCount, setMountedCount] = useState(startsEmpty ? 0 : targetCount);
  const count = Math.min(mountedCount + ITEMS_PER_TASK, targetCount);

  useEffect(() => {
    const timer = setTimeout(() => setMountedCount(count));
    return () => clearTimeout(timer);
  }, [count]);

  const isComplete = count === Math.min(items.length, MOUNTED_ITEM_COUNT);
  return useMemo(() => (isComplete ? items : items.slice(0, count)), [count, isComplete, items]);
}
