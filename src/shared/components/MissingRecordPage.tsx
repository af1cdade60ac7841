import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import type { TabParams } from "core/navigation/routes";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScrollPage } from "./ScrollPage";
import { SkeletonList } from "./Skeleton";

interface MissingRecordPageProps {
  pageTitle?: string;
  isLoading: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  /** The tab that lists this kind of record. */
  tabName: keyof TabParams;
}

/** Replaces the page of a record that is still loading, or that is not on this device. */
export function MissingRecordPage({
  pageTitle,
  isLoading,
  tabName,
  ...emptyStateProps
}: MissingRecordPageProps): ReactNode {
  const { openTab } = useAppNavigation();
  return (
    <ScrollPage title={pageTitle}>
      {isLoading ? (
        <SkeletonList />
      ) : (
        <EmptyState {...emptyStateProps}>
          <Button variant="secondary" label={`Go to ${tabName}`} onPress={() => openTab(tabName)} />
        </EmptyState>
      )}
    </ScrollPage>
  );
}
