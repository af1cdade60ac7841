import type { LucideIcon } from "lucide-react-native";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import type { Tone } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const ACTION_WIDTH = 72;

interface SwipeAction {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

interface SwipeRowProps extends ListRowProps {
  swipeActions: readonly SwipeAction[];
  /** It must lead to the same actions, for people who cannot swipe. */
  onPress: () => void;
}

/** A `ListRow` that reveals `swipeActions` when it is swiped to the left. */
export function SwipeRow({ swipeActions, onPress, ...rowProps }: SwipeRowProps): ReactNode {
  const { colors, tones } = useTheme();
  const [isSwiped, setIsSwiped] = useState(false);

  // The buttons mount only during a swipe, so that focus never lands on a covered one.
  function renderActions(swipeable: SwipeableMethods): ReactNode {
    return (
      <Row align="stretch" style={{ width: ACTION_WIDTH * swipeActions.length }}>
        {isSwiped &&
          swipeActions.map((action) => (
            <Touchable
              key={action.label}
              style={[styles.action, { backgroundColor: tones[action.tone].background }]}
              onPress={() => {
                swipeable.close();
                action.onPress();
              }}
            >
              <Icon icon={action.icon} color={action.tone} />
              <Text variant="caption" weight="semibold" color={action.tone} numberOfLines={1}>
                {action.label}
              </Text>
            </Touchable>
          ))}
      </Row>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      // A closed row leaves rightward drags to the system's back gesture.
      dragOffsetFromLeftEdge={isSwiped ? undefined : Number.MAX_SAFE_INTEGER}
      rightThreshold={ACTION_WIDTH / 2}
      childrenContainerStyle={{ backgroundColor: colors.page }}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      {/* A mouse drag ends in a click, which must not count as a press. */}
      <ListRow {...rowProps} onPress={() => !isSwiped && onPress()} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, alignItems: "center", justifyContent: "center" },
});
