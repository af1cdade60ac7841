import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Notice } from "shared/components/Notice";
import { useSyncStatus } from "../hooks/use-sync-status";

export function SyncStatusBar(): ReactNode {
  const status = useSyncStatus();
  const { openPage } = useAppNavigation();
  if (!status) return null;
  const action = { label: "Review", onPress: () => openPage("UnsentChanges") };
  return <Notice isFullWidth {...status} action={status.hasEntries ? action : undefined} />;
}
