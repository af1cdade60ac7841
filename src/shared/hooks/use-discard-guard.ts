import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useDrawer, usePreventDrawerDismiss } from "core/drawer/use-drawer";
import { useConfirm } from "./use-confirm";

// Android's back button sends the first, and the native stack's gesture the second.
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

const DISCARD_PROMPT = {
  title: "Discard changes?",
  message: "What you entered here won't be saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

/** Returns a function that asks before it calls `onDiscard`. */
export function useDiscardPrompt(): (onDiscard: () => void) => void {
  const confirm = useConfirm();
  return (onDiscard) => confirm({ ...DISCARD_PROMPT, onConfirm: onDiscard });
}

/**
 * Asks before a page with unsaved changes is left, by any means. On a later step of a form, pass
 * `onBack`, which the back button and the back gesture then call instead.
 */
export function usePageDiscardGuard(hasUnsavedChanges: boolean, onBack?: () => void): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardPrompt();
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (onBack && BACK_ACTION_TYPES.includes(action.type)) onBack();
    else confirmDiscard(() => navigation.dispatch(action));
  });
}

/** Asks before drawer content with unsaved changes is dismissed. `closeDrawer` does not ask. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const { closeDrawer } = useDrawer();
  const confirmDiscard = useDiscardPrompt();
  usePreventDrawerDismiss(hasUnsavedChanges, () => confirmDiscard(closeDrawer));
}
