import type { Card } from "@kithline/domain/profile/card";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { layout, spacing } from "core/theme/theme";
import { Avatar } from "shared/components/Avatar";
import { Banner } from "shared/components/Banner";
import { Panel } from "shared/components/Panel";
import { QrCode } from "shared/components/QrCode";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatHeadline } from "shared/utils/format";

const QR_SIZES = { regular: 252, dense: 300 };

interface QrCardProps {
  card: Card;
  qrValue: string;
  /** Draws the code larger, where there is room, so that its small modules still scan. */
  isDense: boolean;
  /** Shown under the code. */
  children: ReactNode;
}

export function QrCard({ card, qrValue, isDense, children }: QrCardProps): ReactNode {
  const headline = formatHeadline(card);
  const availableWidth = useWindowDimensions().width - 4 * layout.gutter;
  const qrSize = Math.min(isDense ? QR_SIZES.dense : QR_SIZES.regular, availableWidth);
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
        <QrCode label="My QR code" value={qrValue} size={qrSize} />
        {children}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -36 },
  identity: { alignSelf: "stretch", marginBottom: spacing.md },
});
