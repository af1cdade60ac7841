import CloudCheckIcon from "lucide-react-native/icons/cloud-check";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { MenuItem } from "shared/components/MenuItem";
import { SectionHeading } from "shared/components/SectionHeading";
import { useSyncStatus } from "../hooks/use-sync-status";

export function SyncSettings(): ReactNode {
  const status = useSyncStatus();
  const { openPage } = useAppNavigation();
  return (
    <>
      <SectionHeading title="Sync" />
      <MenuItem
        icon={status?.icon ?? CloudCheckIcon}
        tone={status?.tone ?? "accent"}
        label="Unsent changes"
        description={status?.message ?? "Everything is saved to your account"}
        onPress={() => openPage("UnsentChanges")}
      />
    </>
  );
}
