import { type ReactNode, useMemo } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { ProgressBar } from "shared/components/ProgressBar";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { useAppSelector } from "store/use-store";
import { createArrivalCountsSelector } from "../arrival-counts";

export function ArrivalProgress({ eventId }: { eventId: string }): ReactNode {
  const { openPage } = useAppNavigation();
  const selectCounts = useMemo(() => createArrivalCountsSelector(eventId), [eventId]);
  const { arrivedCount, issuedCount } = useAppSelector(selectCounts);
  return (
    <Column>
      <Row gap="md" justify="space-between">
        <Text weight="medium">
          {issuedCount > 0
            ? `${arrivedCount.toLocaleString()} of ${issuedCount.toLocaleString()} arrived`
            : "No guests yet"}
        </Text>
        <Button
          variant="link"
          label="Guest list"
          onPress={() => openPage("GuestList", { eventId })}
        />
      </Row>
      <ProgressBar label="Guests arrived" fraction={arrivedCount / Math.max(issuedCount, 1)} />
    </Column>
  );
}
