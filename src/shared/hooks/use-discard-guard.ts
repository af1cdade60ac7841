import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useDrawer, usePreventDrawerDismiss } from "core/drawer/use-drawer";
import { useConfirm } from "./use-confirm";

const DISCARD_PROMPT = {
  title: "Discard changes?",
  message: "What you entered here won't be saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

/** Asks before a page with unsaved changes is left, by any means. */
export function usePageDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirm({ ...DISCARD_PROMPT, onConfirm: () => navigation.dispatch(data.action) }),
  );
}

/** Asks before drawer content with unsaved changes is dismissed. `closeDrawer` does not ask. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const { closeDrawer } = useDrawer();
  const confirm = useConfirm();
  usePreventDrawerDismiss(hasUnsavedChanges, () =>
    confirm({ ...DISCARD_PROMPT, onConfirm: closeDrawer }),
  );
}
