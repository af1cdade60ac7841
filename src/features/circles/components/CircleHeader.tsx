import type { Circle } from "@kithline/domain/circles/circle";
import InfoIcon from "lucide-react-native/icons/info";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import TicketIcon from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { ExpandableText } from "shared/components/ExpandableText";
import { Notice } from "shared/components/Notice";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useAppSelector } from "store/use-store";
import { formatCircleSummary } from "../circle-display";
import { selectFiledContactsByCircleId } from "../filing";
import { CircleBadge } from "./CircleRow";

export function CircleHeader({ circle }: { circle: Circle }): ReactNode {
  const { id: circleId, eventId, isDetached } = circle;
  const { openPage } = useAppNavigation();
  const hasFiledContacts = useAppSelector((state) =>
    selectFiledContactsByCircleId(state).has(circleId),
  );
  const canInvite = !eventId && !isDetached;
  const needsPeople = canInvite && circle.memberCount === 1 && !hasFiledContacts;
  return (
    <Column gutter gap="lg">
      <Row gap="md">
        <CircleBadge circle={circle} size={48} />
        <Column fill>
          <Text weight="medium">{formatCircleSummary(circle)}</Text>
          <ExpandableText text={circle.description} />
        </Column>
      </Row>
      {isDetached && (
        <Notice
          tone="neutral"
          icon={InfoIcon}
          message="You're no longer in the shared circle. Your filed contacts and any goal are kept here."
        />
      )}
      <Row gap="sm">
        <Button
          fill
          variant={needsPeople ? "secondary" : "primary"}
          icon={MegaphoneIcon}
          label="Broadcast"
          onPress={() => openPage("Broadcast", { circleId })}
        />
        {canInvite && (
          <Button
            fill
            variant={needsPeople ? "primary" : "secondary"}
            icon={QrCodeIcon}
            label="Invite"
            onPress={() => openPage("InviteToCircle", { circleId })}
          />
        )}
        {eventId !== null && !isDetached && (
          <Button
            fill
            variant="secondary"
            icon={TicketIcon}
            label="Open event"
            onPress={() => openPage("Event", { eventId })}
          />
        )}
      </Row>
    </Column>
  );
}
