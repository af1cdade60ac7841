import { circleCollection } from "@kithline/domain/circles/circle";
import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { ScrollPage } from "shared/components/ScrollPage";
import { SkeletonList } from "shared/components/Skeleton";
import { useIsLoading } from "store/records/use-records";

/** The page for a circle that is still loading, or that I have lost. */
export function MissingCircle(): ReactNode {
  const isLoading = useIsLoading(circleCollection);
  const { openTab } = useAppNavigation();
  return (
    <ScrollPage title="Circle">
      {isLoading ? (
        <SkeletonList />
      ) : (
        <EmptyState
          icon={CircleDashedIcon}
          title="You're not in this circle"
          message="It was deleted, or you're no longer a member."
        >
          <Button variant="secondary" label="See your circles" onPress={() => openTab("Circles")} />
        </EmptyState>
      )}
    </ScrollPage>
  );
}
