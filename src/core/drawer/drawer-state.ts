import type { ReactNode } from "react";
import type { DrawerOptions } from "./use-drawer";

export interface DrawerLayer extends DrawerOptions {
  id: number;
  content: ReactNode;
  dismissHandler?: () => void;
}

interface DrawerState {
  /** While closing, the layers stay mounted so that the sheet does not slide away empty. */
  layers: readonly DrawerLayer[];
  isClosing: boolean;
  nextId: number;
}

export type DrawerAction =
  | { type: "open"; content: ReactNode; options?: DrawerOptions }
  | { type: "close"; layerId?: number }
  | { type: "finishClosing"; layerId: number }
  | { type: "setDismissHandler"; layerId: number; dismissHandler?: () => void };

export const INITIAL_DRAWER_STATE: DrawerState = { layers: [], isClosing: false, nextId: 0 };

export function reduceDrawerState(state: DrawerState, action: DrawerAction): DrawerState {
  switch (action.type) {
    case "open": {
      const layer = { ...action.options, id: state.nextId, content: action.content };
      const layers = state.isClosing ? [layer] : [...state.layers, layer];
      return { layers, isClosing: false, nextId: state.nextId + 1 };
    }
    case "close": {
      const { layerId = state.layers[0]?.id } = action;
      const index = state.layers.findIndex((layer) => layer.id === layerId);
      if (index < 0 || state.isClosing) return state;
      return index === 0
        ? { ...state, isClosing: true }
        : { ...state, layers: state.layers.slice(0, index) };
    }
    case "finishClosing":
      return state.layers[0]?.id === action.layerId
        ? { ...state, layers: [], isClosing: false }
        : state;
    case "setDismissHandler": {
      const { layerId, dismissHandler } = action;
      const layers = state.layers.map((layer) =>
        layer.id === layerId ? { ...layer, dismissHandler } : layer,
      );
      return { ...state, layers };
    }
  }
}
