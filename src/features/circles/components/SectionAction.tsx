import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Button } from "shared/components/Button";
import { IconButton } from "shared/components/IconButton";

const MIN_WIDTH_FOR_LABEL = 350;

interface SectionActionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

/** The button beside the section tabs. It drops its label where the tabs need the room. */
export function SectionAction(props: SectionActionProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (width < MIN_WIDTH_FOR_LABEL * fontScale) return <IconButton {...props} />;
  return <Button variant="secondary" size="small" {...props} />;
}
