import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";

/** Returns a list ref. The list scrolls to its top whenever `resetKey` changes. */
export function useScrollReset<Item>(resetKey: string): RefObject<FlashListRef<Item> | null> {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
