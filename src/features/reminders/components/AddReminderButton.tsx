import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { NewReminderSheet } from "./ReminderFormSheets";

export function AddReminderButton(): ReactNode {
  const { openDrawer } = useDrawer();
  return (
    <Button
      variant="secondary"
      icon={PlusIcon}
      label="Add reminder"
      onPress={() => openDrawer(<NewReminderSheet />)}
    />
  );
}
