import NotebookPenIcon from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import type { SlotProps } from "core/features/feature";
import { MenuItem } from "shared/components/MenuItem";
import { useOpenLogSheet } from "../hooks/use-open-log-sheet";

export function LogMenuItem({ contact }: SlotProps["contactMenu"]): ReactNode {
  const openLogSheet = useOpenLogSheet();
  return (
    <MenuItem
      icon={NotebookPenIcon}
      tone="accent"
      label="Log interaction"
      onPress={() => openLogSheet([contact])}
    />
  );
}

export function LogForAllMenuItem({ contacts }: SlotProps["contactGroupMenu"]): ReactNode {
  const openLogSheet = useOpenLogSheet();
  return (
    <MenuItem
      icon={NotebookPenIcon}
      tone="accent"
      label="Log for all"
      description="Add one entry to each timeline"
      onPress={() => openLogSheet(contacts)}
    />
  );
}
