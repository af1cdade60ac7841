// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This is the one wrapper.
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

// FlashList's default on a phone. Its default in a browser renders twice as many hidden rows.
const DRAW_DISTANCE = 250;

// A layout event can arrive after its row was removed or moved, and FlashList's callback for the
// old index then throws "index out of bounds". Only a mounted cell's current callback is called.
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...viewProps} onLayout={(event) => currentOnLayout.current?.(event)} />;
}

/** The app's FlashList. Use it in place of the library's own. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return <FlashList CellRendererComponent={ListCell} drawDistance={DRAW_DISTANCE} {...props} />;
}
