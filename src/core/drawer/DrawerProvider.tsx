import { type ReactNode, useReducer } from "react";
import { StyleSheet, View } from "react-native";
import { INITIAL_DRAWER_STATE, reduceDrawerState } from "./drawer-state";
import { DrawerLayerView, useDrawerControls } from "./DrawerLayerView";
import { buildInertProps, DrawerSheet } from "./DrawerSheet";
import { DrawerContext, DrawerOpenContext } from "./use-drawer";

/** Provides the app's one bottom sheet. */
export function DrawerProvider({ children }: { children: ReactNode }): ReactNode {
  const [{ layers, isClosing }, dispatch] = useReducer(reduceDrawerState, INITIAL_DRAWER_STATE);
  const controls = useDrawerControls(dispatch);
  const bottomLayer = layers[0];
  const topLayer = layers.at(-1);
  const isOpen = layers.length > 0 && !isClosing;

  return (
    <DrawerContext value={controls}>
      {/* If it were flattened, changing `aria-hidden` would reparent every native screen. */}
      <View collapsable={false} style={styles.page} {...buildInertProps(isOpen)}>
        <DrawerOpenContext value={isOpen}>{children}</DrawerOpenContext>
      </View>
      {bottomLayer && topLayer && (
        <DrawerSheet
          key={bottomLayer.id}
          isClosing={isClosing}
          canSwipeDown={layers.every((layer) => !layer.dismissHandler)}
          hasClearBackdrop={bottomLayer.hasClearBackdrop ?? false}
          onDismissRequest={
            topLayer.dismissHandler ?? (() => dispatch({ type: "close", layerId: topLayer.id }))
          }
          onClosed={() => dispatch({ type: "finishClosing", layerId: bottomLayer.id })}
        >
          {layers.map((layer) => (
            <DrawerLayerView
              key={layer.id}
              layer={layer}
              isVisible={layer === topLayer}
              dispatch={dispatch}
            />
          ))}
        </DrawerSheet>
      )}
    </DrawerContext>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
