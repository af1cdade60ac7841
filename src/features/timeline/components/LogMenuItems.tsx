import NotebookPenIcon from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import type { SlotProps } from "core/features/feature";
import { MenuItem } from "shared/components/MenuItem";
import { useOpenLogSheet } from "../hooks/use-open-log-sheet";

export function GroupLogMenuItem({ contacts }: SlotProps["contactGroupMenu"]): ReactNode {
  const openLogSheet = useOpenLogSheet();
  return (
    <MenuItem
      icon={NotebookPenIcon}
      tone="accent"
      label="Log interaction"
      description={contacts.length > 1 ? "One entry on each timeline" : undefined}
      onPress={() => openLogSheet(contacts)}
    />
  );
}

export function LogMenuItem({ contact }: SlotProps["contactMenu"]): ReactNode {
  return <GroupLogMenuItem contacts={[contact]} />;
}
