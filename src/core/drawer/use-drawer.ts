import { createContext, type ReactNode, use, useEffect, useEffectEvent } from "react";

export interface DrawerOptions {
  /** Leaves the page undimmed, as behind the scanner's preview. */
  hasClearBackdrop?: boolean;
}

export interface DrawerControls {
  /** Content opened over other content hides it until it closes, and the hidden state is kept. */
  openDrawer: (content: ReactNode, options?: DrawerOptions) => void;
  /** Inside the drawer it closes the caller's own content. On a page it closes everything. */
  closeDrawer: () => void;
}

export const DrawerContext = createContext<DrawerControls | null>(null);

interface DrawerLayerControls {
  /** False while other content is open over this one. */
  isVisible: boolean;
  setDismissHandler: (handler?: () => void) => void;
}

/** The layer of the surrounding content. `null` outside the drawer. */
export const DrawerLayerContext = createContext<DrawerLayerControls | null>(null);

export function useDrawer(): DrawerControls {
  const controls = use(DrawerContext);
  if (!controls) throw new Error("useDrawer was called outside DrawerProvider");
  return controls;
}

export const DrawerOpenContext = createContext(false);

export function useIsDrawerOpen(): boolean {
  return use(DrawerOpenContext);
}

export function useIsInDrawer(): boolean {
  return use(DrawerLayerContext) !== null;
}

/** While enabled, the backdrop and the back button call `onDismiss`, and swiping down is off. */
export function usePreventDrawerDismiss(isEnabled: boolean, onDismiss: () => void): void {
  const setDismissHandler = use(DrawerLayerContext)?.setDismissHandler;
  const handleDismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isEnabled) return;
    setDismissHandler?.(() => handleDismiss());
    return () => setDismissHandler?.(undefined);
  }, [isEnabled, setDismissHandler]);
}
