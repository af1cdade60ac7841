import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import ChevronUpIcon from "lucide-react-native/icons/chevron-up";
import MapPinIcon from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme/theme";
import { getItemBadge, TimelineRow } from "features/timeline";
import { Avatar } from "shared/components/Avatar";
import { Icon } from "shared/components/Icon";
import { Row } from "shared/components/Stack";
import { formatTime } from "shared/utils/dates";
import { isEncounter, type ItemGroup } from "../history-rows";
import { formatGroupTitle, formatItemDetail } from "../history-text";

const MAX_AVATAR_COUNT = 5;
const PLACE_BADGE = { icon: MapPinIcon, tone: "violet" } as const;

interface FoldedRowProps {
  group: ItemGroup;
  isExpanded: boolean;
  hasConnector: boolean;
  onPress: () => void;
}

export function FoldedRow({ group, isExpanded, ...rowProps }: FoldedRowProps): ReactNode {
  const { newestItem, contacts } = group;
  const hasCommonDetail = newestItem.kind !== "connection" && !isEncounter(newestItem);
  return (
    <TimelineRow
      {...rowProps}
      {...(isEncounter(newestItem) ? PLACE_BADGE : getItemBadge(newestItem))}
      aria-expanded={isExpanded}
      title={formatGroupTitle(group)}
      time={formatTime(newestItem.at)}
      paragraphs={hasCommonDetail ? [formatItemDetail(newestItem)] : []}
      maxLineCount={3}
    >
      <Row gap="xs" style={styles.avatars}>
        {[...contacts].slice(0, MAX_AVATAR_COUNT).map((contact) => (
          <Avatar key={contact.id} person={contact} size={32} />
        ))}
        <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} color="hint" />
      </Row>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({ avatars: { paddingTop: spacing.xs } });
