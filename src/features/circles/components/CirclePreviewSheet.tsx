import { declineInvitation } from "@kithline/domain/circles/commands";
import {
  type CircleInvitation,
  circleInvitationCollection,
  type CirclePreview,
} from "@kithline/domain/circles/invitation";
import { circleRoutes } from "@kithline/domain/circles/routes";
import ClockIcon from "lucide-react-native/icons/clock";
import EyeIcon from "lucide-react-native/icons/eye";
import MailOpenIcon from "lucide-react-native/icons/mail-open";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { Notice } from "shared/components/Notice";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useRecord } from "store/records/use-records";
import { callRouteAndPull, submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { formatCircleSummary } from "../circle-display";
import { useJoinedCircle } from "../hooks/use-joined-circle";
import { CircleBadge } from "./CircleRow";

interface CirclePreviewSheetProps {
  preview: CirclePreview | CircleInvitation;
  /** The code that the circle was found by. */
  inviteCode?: string;
}

function JoinActions({ preview, inviteCode }: CirclePreviewSheetProps): ReactNode {
  const { id } = preview;
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const joinedCircle = useJoinedCircle(id);
  const invitation = useRecord(circleInvitationCollection, id);

  function openCircle(): void {
    closeDrawer();
    openPage("Circle", { circleId: id });
  }

  const join = useAsyncAction(async () => {
    const { status } = await dispatch(
      inviteCode
        ? callRouteAndPull(circleRoutes.joinByInvite, { inviteCode })
        : callRouteAndPull(circleRoutes.joinCircle, { id }),
    );
    if (status === "active") openCircle();
  });
  const decline = useAsyncAction(async () => {
    await dispatch(submitCommand(declineInvitation, { id }));
    closeDrawer();
  });

  if (joinedCircle) return <Button label="Open circle" onPress={openCircle} />;
  if (preview.status === "removed" && !invitation) {
    return (
      <Notice
        tone="amber"
        message="You were removed from this circle. Only its owner can invite you back."
      />
    );
  }

  const isInvited = invitation?.status === "invited";
  const isPublic = preview.visibility === "public";
  const uninvitedLabel = isPublic ? "Join" : "Ask to join";
  return (
    <>
      <DetailLine
        icon={MailOpenIcon}
        text={invitation?.inviterName && `${invitation.inviterName} invited you.`}
      />
      <DetailLine
        icon={EyeIcon}
        text="Members see your name, role and photo, but not your phone or email."
      />
      <Notice message={join.errorMessage ?? decline.errorMessage} />
      {invitation?.status === "requested" && !isPublic ? (
        <Notice
          tone="accent"
          icon={ClockIcon}
          message="Request sent. You'll join when the owner admits you."
        />
      ) : (
        <Button
          label={isInvited ? "Accept" : uninvitedLabel}
          isLoading={join.isPending}
          onPress={() => join.run()}
        />
      )}
      {invitation && (
        <Button
          variant="secondary"
          label={isInvited ? "Decline" : "Withdraw request"}
          onPress={() => decline.run()}
        />
      )}
    </>
  );
}

export function CirclePreviewSheet({ preview, inviteCode }: CirclePreviewSheetProps): ReactNode {
  return (
    <Column gutter gap="md">
      <Row gap="md">
        <CircleBadge circle={preview} size={56} />
        <Column fill>
          <Text variant="title" role="heading">
            {preview.name}
          </Text>
          <Text variant="small" color="secondary">
            {formatCircleSummary(preview)}
          </Text>
        </Column>
      </Row>
      {preview.description ? <Text>{preview.description}</Text> : null}
      <JoinActions preview={preview} inviteCode={inviteCode} />
    </Column>
  );
}
