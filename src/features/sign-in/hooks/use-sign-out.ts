import { useConfirm } from "shared/hooks/use-confirm";
import { formatCount } from "shared/utils/format";
import { signOut } from "store/session/thunks";
import { selectOutboxEntries } from "store/sync/selectors";
import { useAppDispatch, useAppSelector } from "store/use-store";

/** Returns a function that asks before signing out, and warns about unsent changes. */
export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsentCount = useAppSelector((state) => selectOutboxEntries(state).length);
  return () =>
    confirm({
      title: "Sign out?",
      message:
        unsentCount > 0
          ? `You will lose ${formatCount(unsentCount, "change")} that this device hasn't sent yet.`
          : "Your data is removed from this device. It stays in your account.",
      confirmLabel: "Sign out",
      onConfirm: () => dispatch(signOut()),
    });
}
