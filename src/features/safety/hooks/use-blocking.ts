import type { Card } from "@kithline/domain/profile/card";
import { blockedMemberCollection } from "@kithline/domain/safety/blocked-member";
import { blockMember, unblockMember } from "@kithline/domain/safety/commands";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useConfirm } from "shared/hooks/use-confirm";
import { useRecordsBy } from "store/records/use-records";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

interface Blocking {
  /** Whether I blocked the member. A device never learns that it is the one blocked. */
  isBlocked: boolean;
  confirmBlock: () => void;
  removeBlock: () => void;
}

export function useBlocking({ id: memberId, name }: Card): Blocking {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isBlocked = useRecordsBy(blockedMemberCollection, "memberId", memberId).length > 0;

  function confirmBlock(): void {
    confirm({
      title: `Block ${name}?`,
      message:
        "You won't be able to message, invite or find each other, and your cards stop updating. We won't tell them.",
      confirmLabel: "Block",
      async onConfirm() {
        await dispatch(submitCommand(blockMember, { memberId, name }));
        showToast(`${name} is blocked.`);
      },
    });
  }

  function removeBlock(): void {
    dispatch(submitCommand(unblockMember, { memberId })).then(
      () => showToast(`${name} is unblocked.`),
      showErrorToast,
    );
  }

  return { isBlocked, confirmBlock, removeBlock };
}
