import { joinNonEmpty } from "@kithline/domain/text";
import { useConfirm } from "shared/hooks/use-confirm";
import { formatCount } from "shared/utils/format";
import { selectDraftEntries } from "store/chat/drafts";
import { signOut } from "store/session/thunks";
import { selectOutboxEntries } from "store/sync/selectors";
import { useAppDispatch, useAppSelector } from "store/use-store";

/** Returns a function that asks before signing out, and warns about unsent changes and drafts. */
export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const changeCount = useAppSelector((state) => selectOutboxEntries(state).length);
  const draftCount = useAppSelector((state) => selectDraftEntries(state).length);
  const unsentText = joinNonEmpty(
    [
      changeCount > 0 && formatCount(changeCount, "change"),
      draftCount > 0 && formatCount(draftCount, "draft message"),
    ],
    " and ",
  );
  return () =>
    confirm({
      title: "Sign out?",
      message: unsentText
        ? `You will lose ${unsentText} that this device hasn't sent yet.`
        : "Your data is removed from this device. It stays in your account.",
      confirmLabel: "Sign out",
      onConfirm: () => dispatch(signOut()),
    });
}
