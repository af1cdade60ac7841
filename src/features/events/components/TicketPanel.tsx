import { buildAppLink, formatCode } from "@kithline/domain/codes/codes";
import type { Ticket } from "@kithline/domain/events/ticket";
import TicketXIcon from "lucide-react-native/icons/ticket-x";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line } from "react-native-svg";
import { radius, spacing } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Badge } from "shared/components/Badge";
import { IconBadge } from "shared/components/IconBadge";
import { Panel } from "shared/components/Panel";
import { QrCode } from "shared/components/QrCode";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { TICKET_BADGES } from "../event-display";

const QR_SIZE = 232;

/** A ticket that admits nobody shows `invalidMessage` in place of its QR code. */
export function TicketPanel({
  ticket,
  invalidMessage,
}: {
  ticket: Ticket;
  invalidMessage?: string;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Panel isPadded={false} style={styles.panel}>
      <Column align="center" gap="md" style={styles.section}>
        {invalidMessage ? (
          <>
            <IconBadge icon={TicketXIcon} size={80} />
            <Text variant="small" color="secondary" align="center">
              {invalidMessage}
            </Text>
          </>
        ) : (
          <QrCode label="Ticket QR code" value={buildAppLink(ticket.code)} size={QR_SIZE} />
        )}
      </Column>
      {/* iOS cannot dash a border on one side only. */}
      <Svg aria-hidden width="100%" height={2}>
        <Line x2="100%" y1={1} y2={1} stroke={colors.edge} strokeWidth={2} strokeDasharray="6 4" />
      </Svg>
      <Column style={styles.section}>
        <Row gap="sm" justify="space-between">
          <Text weight="medium">{ticket.holderName}</Text>
          <Badge {...TICKET_BADGES[invalidMessage ? "void" : ticket.status]} />
        </Row>
        <Text selectable variant="small" color="secondary">
          {formatCode(ticket.code)}
        </Text>
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radius.sheet },
  section: { padding: spacing.lg },
});
