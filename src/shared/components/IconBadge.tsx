import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { radius, type Tone } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { Icon } from "./Icon";
import { Column } from "./Stack";

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconBadge({ icon, tone = "neutral", size = 40 }: IconBadgeProps): ReactNode {
  const backgroundColor = useTheme().tones[tone].background;
  const style = { width: size, height: size, borderRadius: radius.full, backgroundColor };
  return (
    <Column align="center" justify="center" style={style}>
      <Icon icon={icon} color={tone} size={size / 2} />
    </Column>
  );
}
