import type { Card } from "@kithline/domain/profile/card";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme/theme";
import { Avatar } from "shared/components/Avatar";
import { Banner } from "shared/components/Banner";
import { Panel } from "shared/components/Panel";
import { QrCode } from "shared/components/QrCode";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatHeadline } from "shared/utils/format";

interface QrCardProps {
  card: Card;
  qrValue: string;
  /** Shown under the code. */
  children: ReactNode;
}

export function QrCard({ card, qrValue, children }: QrCardProps): ReactNode {
  const headline = formatHeadline(card);
  return (
    <Panel isPadded={false}>
      <Banner height={72} />
      <Column gutter align="center" style={styles.content}>
        <Avatar hasOutline person={card} size={64} />
        <Column style={styles.identity}>
          <Text variant="title" align="center">
            {card.name}
          </Text>
          {headline !== "" && (
            <Text variant="small" color="secondary" align="center">
              {headline}
            </Text>
          )}
        </Column>
        <QrCode label="My QR code" value={qrValue} size={252} />
        {children}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -36 },
  identity: { alignSelf: "stretch", marginBottom: spacing.md },
});
