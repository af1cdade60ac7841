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

/**
 * Asks before a page with unsaved changes is left, by any means. On a later step of a form, pass
 * `onBack`, which the back button and the back gesture then call instead.
 */
export function usePageDiscardGuard(hasUnsavedChanges: boolean, onBack?: () => void): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (onBack && BACK_ACTION_TYPES.includes(action.type)) onBack();
    else confirm({ ...DISCARD_PROMPT, onConfirm: () => navigation.dispatch(action) });
  });
}

/** Asks before drawer content with unsaved changes is dismissed. `closeDrawer` does not ask. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const { closeDrawer } = useDrawer();
  const confirm = useConfirm();
  usePreventDrawerDismiss(hasUnsavedChanges, () =>
    confirm({ ...DISCARD_PROMPT, onConfirm: closeDrawer }),
  );
}
