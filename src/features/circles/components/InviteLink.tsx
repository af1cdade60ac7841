import type { Circle } from "@kithline/domain/circles/circle";
import { circleRoutes } from "@kithline/domain/circles/routes";
import RefreshIcon from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { useFullBrightness } from "features/exchange";
import { Banner } from "shared/components/Banner";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { Panel } from "shared/components/Panel";
import { ShareCodeButton } from "shared/components/ShareCodeButton";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { WebLinkQrCode } from "shared/components/WebLinkQrCode";
import { useConfirm } from "shared/hooks/use-confirm";
import { useUser } from "store/session/use-user";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { formatCircleSummary, getCircleKind } from "../circle-display";
import { CircleBadge } from "./CircleRow";

const BANNER_HEIGHT = 64;
const BADGE_SIZE = 56;
const MAX_QR_SIZE = 252;
// Keeps Share link in view on a short screen.
const MAX_QR_HEIGHT_FRACTION = 0.32;

export function InviteLink({
  circle,
  inviteCode,
}: {
  circle: Circle;
  inviteCode: string;
}): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOwner = useUser().id === circle.ownerId;
  const qrSize = Math.min(
    MAX_QR_SIZE,
    Math.round(useWindowDimensions().height * MAX_QR_HEIGHT_FRACTION),
  );
  useFullBrightness();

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
      <Panel isPadded={false}>
        <Banner height={BANNER_HEIGHT} />
        <Column gutter align="center" gap="md" style={styles.content}>
          <Column align="center">
            <View style={styles.badgeFrame}>
              <CircleBadge circle={circle} size={BADGE_SIZE} />
            </View>
            <Text variant="title" align="center">
              {circle.name}
            </Text>
            <Text variant="small" color="secondary" align="center">
              {formatCircleSummary(circle)}
            </Text>
          </Column>
          <WebLinkQrCode label="Invite QR code" code={inviteCode} size={qrSize} />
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
        <ShareCodeButton fill variant="secondary" label="Share link" code={inviteCode} />
      </Row>
      <DetailLine icon={getCircleKind(circle).icon} text={accessText} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { marginTop: -BADGE_SIZE / 2 - spacing.xs, paddingBottom: spacing.lg },
  badgeFrame: { padding: spacing.xs, borderRadius: radius.full, backgroundColor: colors.card },
}));
