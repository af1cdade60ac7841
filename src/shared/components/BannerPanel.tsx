import type { ReactNode } from "react";
import { View } from "react-native";
import { radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Banner } from "./Banner";
import { Panel } from "./Panel";
import { Column } from "./Stack";

const BANNER_HEIGHT = 64;

interface BannerPanelProps {
  /** A rounded square that overlaps the banner's lower edge. */
  tile: ReactNode;
  children: ReactNode;
}

export function BannerPanel({ tile, children }: BannerPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <Panel isPadded={false}>
      <Banner height={BANNER_HEIGHT} />
      <Column gutter gap="sm" style={styles.body}>
        <View style={styles.tileFrame}>{tile}</View>
        {children}
      </Column>
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { marginTop: -spacing.xxxl, paddingBottom: spacing.lg },
  tileFrame: {
    alignSelf: "flex-start",
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.card + spacing.xs,
    backgroundColor: colors.card,
  },
}));
