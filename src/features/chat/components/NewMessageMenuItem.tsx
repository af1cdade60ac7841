import SquarePenIcon from "lucide-react-native/icons/square-pen";
import type { ReactNode } from "react";
import { MenuItem } from "shared/components/MenuItem";
import { useNewMessageSheet } from "../hooks/use-new-message-sheet";

export function NewMessageMenuItem(): ReactNode {
  const openSheet = useNewMessageSheet();
  return <MenuItem icon={SquarePenIcon} tone="blue" label="New message" onPress={openSheet} />;
}
