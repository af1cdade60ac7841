import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { Column } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatTime } from "shared/utils/dates";
import type { DoorScan } from "../hooks/use-door-scans";
import type { VerdictDisplay } from "../verdict-display";
import { ArrivalProgress } from "./ArrivalProgress";
import { VerdictBanner } from "./VerdictBanner";

// A fixed height keeps the viewfinder and the verdict still from one guest to the next.
const HEIGHT_FRACTION = 0.4;
const MAX_HEIGHT_SCALE = 1.5;

interface DoorPanelProps {
  eventId: string;
  display: VerdictDisplay;
  earlierScans: readonly DoorScan[];
}

function EarlierScanRow({ scan }: { scan: DoorScan }): ReactNode {
  const { icon, tone, guestName, headline, detail } = scan.display;
  return (
    <ListRow
      hasDivider={false}
      leading={<IconBadge icon={icon} tone={tone} size={32} />}
      title={guestName ?? headline}
      subtitle={guestName ? headline : detail}
      trailing={
        <Text variant="caption" color="hint">
          {formatTime(scan.at)}
        </Text>
      }
    />
  );
}

export function DoorPanel({ eventId, display, earlierScans }: DoorPanelProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height = windowHeight * HEIGHT_FRACTION * Math.min(fontScale, MAX_HEIGHT_SCALE);
  return (
    <Column gap="xs" style={[styles.panel, { height }]}>
      <Column gutter>
        <VerdictBanner display={display} />
      </Column>
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <Column gutter gap="lg" style={styles.progress}>
          <ArrivalProgress eventId={eventId} />
          {earlierScans.length === 0 && (
            <Text variant="small" color="hint">
              Point at one ticket after another. Earlier scans show here.
            </Text>
          )}
        </Column>
        {earlierScans.map((scan) => (
          <EarlierScanRow key={scan.sequence} scan={scan} />
        ))}
      </ScrollView>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.hairline}`,
  },
  progress: { paddingBottom: spacing.sm },
}));
