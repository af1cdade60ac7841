import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

interface DetailLineProps {
  icon: LucideIcon;
  /** Nothing renders without it, so an optional field can be passed directly. */
  text: string | null | undefined;
  action?: { label: string; onPress: () => void };
}

export function DetailLine({ icon, text, action }: DetailLineProps): ReactNode {
  if (!text) return null;
  return (
    <Row gap="md">
      <Icon icon={icon} size={18} color="secondary" />
      <Column fill>
        <Text variant="small" color="secondary">
          {text}
        </Text>
      </Column>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}
