import { circleCollection } from "@kithline/domain/circles/circle";
import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import type { ReactNode } from "react";
import { MissingRecordPage } from "shared/components/MissingRecordPage";
import { useIsLoading } from "store/records/use-records";

/** The page for a circle that is still loading, or that I have lost. */
export function MissingCircle(): ReactNode {
  const isLoading = useIsLoading(circleCollection);
  return (
    <MissingRecordPage
      pageTitle="Circle"
      isLoading={isLoading}
      icon={CircleDashedIcon}
      title="You're not in this circle"
      message="It was deleted, or you're no longer a member."
      tabName="Circles"
    />
  );
}
