import type { Circle } from "@kithline/domain/circles/circle";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { buildWebLink, formatCode } from "@kithline/domain/codes/codes";
import RefreshIcon from "lucide-react-native/icons/refresh-cw";
import ShareIcon from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useServices } from "core/services/use-services";
import { useFullBrightness } from "features/exchange";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { Panel } from "shared/components/Panel";
import { QrCode } from "shared/components/QrCode";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { showErrorToast, showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useConfirm } from "shared/hooks/use-confirm";
import { useUser } from "store/session/use-user";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { formatCircleSummary, getCircleKind } from "../circle-display";

export function InviteLink({
  circle,
  inviteCode,
}: {
  circle: Circle;
  inviteCode: string;
}): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { serverUrl, sharing } = useServices();
  const isOwner = useUser().id === circle.ownerId;
  const link = buildWebLink(serverUrl, inviteCode);
  useFullBrightness();

  const share = useAsyncAction(async () => {
    if ((await sharing.shareText(link)) === "copied") showToast("Link copied.");
  }, showErrorToast);

  function confirmReset(): void {
    confirm({
      title: "Reset the link?",
      message: "The current link and QR code stop working. People who have joined stay.",
      confirmLabel: "Get a new link",
      onConfirm: () => dispatch(callRouteAndPull(circleRoutes.resetInviteCode, { id: circle.id })),
    });
  }

  const accessText =
    circle.visibility === "public"
      ? "Anyone with this code or link can join."
      : `People who use this code or link wait until ${isOwner ? "you admit" : "the owner admits"} them.`;
  return (
    <Column gutter gap="lg">
      <Panel>
        <Column>
          <Text variant="title" align="center">
            {circle.name}
          </Text>
          <Text variant="small" color="secondary" align="center">
            {formatCircleSummary(circle)}
          </Text>
        </Column>
        <Column align="center" gap="md">
          <QrCode label="Invite QR code" value={link} size={252} />
          <Text selectable variant="small" color="secondary">
            {formatCode(inviteCode)}
          </Text>
        </Column>
      </Panel>
      <Row gap="sm">
        {isOwner && (
          <Button
            fill
            variant="secondary"
            icon={RefreshIcon}
            label="Reset link"
            onPress={confirmReset}
          />
        )}
        <Button
          fill
          variant="secondary"
          icon={ShareIcon}
          label="Share link"
          onPress={() => share.run()}
        />
      </Row>
      <DetailLine icon={getCircleKind(circle).icon} text={accessText} />
    </Column>
  );
}
