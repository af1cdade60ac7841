import type { CircleMember } from "@kithline/domain/circles/member";
import { circleRoutes } from "@kithline/domain/circles/routes";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Button } from "shared/components/Button";
import { PersonRow } from "shared/components/PersonRow";
import { showErrorToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { RowIconButton } from "./RowIconButton";

/** An invitation or a request to join, as the circle's owner sees it. */
export function PendingMemberRow({ member }: { member: CircleMember }): ReactNode {
  const { card } = member;
  const dispatch = useAppDispatch();
  const input = { id: member.circleId, memberId: member.userId };
  const answer = useAsyncAction(
    (routeName: "admitMember" | "removeMember") =>
      dispatch(callRouteAndPull(circleRoutes[routeName], input)),
    showErrorToast,
  );

  const isRequest = member.status === "requested";
  const actions = (
    <>
      {isRequest && (
        <Button
          variant="secondary"
          size="small"
          label="Admit"
          aria-label={`Admit ${card.name}`}
          disabled={answer.isPending}
          onPress={() => answer.run("admitMember")}
        />
      )}
      <RowIconButton
        icon={XIcon}
        label={isRequest ? `Decline ${card.name}` : `Cancel the invitation to ${card.name}`}
        disabled={answer.isPending}
        onPress={() => answer.run("removeMember")}
      />
    </>
  );
  return <PersonRow person={card} actions={actions} />;
}
