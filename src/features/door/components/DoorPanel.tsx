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

const ROW_HEIGHT = 64;
const TALL_WINDOW_HEIGHT = 780;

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
  const visibleRowCount = useWindowDimensions().height < TALL_WINDOW_HEIGHT ? 1 : 2;
  return (
    <Column gap="xs" style={[styles.panel, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      <Column gutter gap="xs">
        <VerdictBanner display={display} />
        <ArrivalProgress eventId={eventId} />
      </Column>
      <ScrollView
        tabIndex={0}
        role="group"
        aria-label="Earlier scans"
        style={{ maxHeight: visibleRowCount * ROW_HEIGHT }}
      >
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
  },
}));
