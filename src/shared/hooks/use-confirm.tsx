import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { useAsyncAction } from "./use-async-action";

interface Confirmation {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open while this runs, and shows its error. */
  onConfirm: () => unknown;
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
}: Confirmation): ReactNode {
  const { closeDrawer } = useDrawer();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    closeDrawer();
  });
  return (
    <Sheet title={title} description={message}>
      <Notice message={confirmation.errorMessage} />
      <Button
        variant="danger"
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={() => confirmation.run()}
      />
      <Button variant="secondary" label={cancelLabel} onPress={closeDrawer} />
    </Sheet>
  );
}

/** Returns a function that asks before a destructive action. */
export function useConfirm(): (confirmation: Confirmation) => void {
  const { openDrawer } = useDrawer();
  return (confirmation) => openDrawer(<ConfirmSheet {...confirmation} />);
}
