import { checkInTickets } from "@kithline/domain/door/commands";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { layout, radius, spacing } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Icon } from "shared/components/Icon";
import { Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { formatCount } from "shared/utils/format";
import { selectIsOnline } from "store/network/slice";
import { selectCommandEntries } from "store/sync/selectors";
import { useAppSelector } from "store/use-store";

export function DoorSyncStatus(): ReactNode {
  const styles = useStyles();
  const isOnline = useAppSelector(selectIsOnline);
  const scanCount = useAppSelector((state) => selectCommandEntries(state, checkInTickets).length);
  if (isOnline) return null;
  const detail =
    scanCount > 0 ? `${formatCount(scanCount, "scan")} waiting to sync` : "using your saved list";
  return (
    <Row gap="sm" style={styles.pill}>
      <Icon icon={CloudOffIcon} size={16} color="amber" />
      <Text variant="small" color="amber">
        Offline · {detail}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    alignSelf: "center",
    marginHorizontal: layout.gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.full,
    backgroundColor: colors.page,
  },
}));
