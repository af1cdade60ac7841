import { showErrorToast, showToast } from "shared/components/Toast";
import { useAppDispatch } from "store/use-store";
import { undoLatestCheckIn } from "../door-thunks";

export function useUndoCheckIn(ticketId: string): () => Promise<void> {
  const dispatch = useAppDispatch();
  return () =>
    dispatch(undoLatestCheckIn(ticketId)).then(() => showToast("Check-in undone."), showErrorToast);
}
