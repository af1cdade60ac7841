import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import type { SlotProps } from "core/features/feature";
import { MenuItem } from "shared/components/MenuItem";
import { useNewCircleSheet } from "../hooks/use-new-circle-sheet";
import { FilingSheet } from "./FilingSheet";

export function NewCircleMenuItem(): ReactNode {
  const openNewCircleSheet = useNewCircleSheet();
  return (
    <MenuItem
      icon={CircleDashedIcon}
      tone="accent"
      label="New circle"
      onPress={openNewCircleSheet}
    />
  );
}

export function FileGroupMenuItem({ contacts }: SlotProps["contactGroupMenu"]): ReactNode {
  const { openDrawer } = useDrawer();
  return (
    <MenuItem
      icon={CircleDashedIcon}
      tone="accent"
      label="Add to circles"
      onPress={() => openDrawer(<FilingSheet contacts={contacts} />)}
    />
  );
}

export function FileContactMenuItem({ contact }: SlotProps["contactMenu"]): ReactNode {
  return <FileGroupMenuItem contacts={[contact]} />;
}
