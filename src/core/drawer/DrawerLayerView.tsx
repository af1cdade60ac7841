import { type Dispatch, type ReactNode, useCallback, useMemo } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { DrawerAction, DrawerLayer } from "./drawer-state";
import { DrawerContext, type DrawerControls, DrawerLayerContext } from "./use-drawer";

export function useDrawerControls(
  dispatch: Dispatch<DrawerAction>,
  layerId?: number,
): DrawerControls {
  return useMemo(
    () => ({
      openDrawer: (content, options) => {
        // An open keyboard would cover the sheet.
        Keyboard.dismiss();
        dispatch({ type: "open", content, options });
      },
      closeDrawer: () => dispatch({ type: "close", layerId }),
    }),
    [dispatch, layerId],
  );
}

interface DrawerLayerViewProps {
  layer: DrawerLayer;
  isVisible: boolean;
  dispatch: Dispatch<DrawerAction>;
}

export function DrawerLayerView({ layer, isVisible, dispatch }: DrawerLayerViewProps): ReactNode {
  const { id: layerId, content } = layer;
  const controls = useDrawerControls(dispatch, layerId);
  const setDismissHandler = useCallback(
    (dismissHandler?: () => void) =>
      dispatch({ type: "setDismissHandler", layerId, dismissHandler }),
    [dispatch, layerId],
  );
  const layerControls = useMemo(
    () => ({ isVisible, setDismissHandler }),
    [isVisible, setDismissHandler],
  );

  return (
    <DrawerContext value={controls}>
      <DrawerLayerContext value={layerControls}>
        <View style={!isVisible && styles.hidden}>{content}</View>
      </DrawerLayerContext>
    </DrawerContext>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
