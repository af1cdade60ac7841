import { type Circle, circleCollection } from "@kithline/domain/circles/circle";
import { joinNonEmpty } from "@kithline/domain/text";
import ChevronRightIcon from "lucide-react-native/icons/chevron-right";
import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import CompassIcon from "lucide-react-native/icons/compass";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { FillScrollView } from "shared/components/FillScrollView";
import { ExpandablePanel } from "shared/components/ExpandablePanel";
import { Icon } from "shared/components/Icon";
import { List } from "shared/components/List";
import { SectionHeading } from "shared/components/SectionHeading";
import { SkeletonList } from "shared/components/Skeleton";
import { Column, Row } from "shared/components/Stack";
import { useIsLoading } from "store/records/use-records";
import { useAppSelector } from "store/use-store";
import { formatCircleSummary } from "../circle-display";
import { CircleRow } from "../components/CircleRow";
import { selectFiledContactsByCircleId } from "../filing";
import { useCircleNotices } from "../hooks/use-circle-notices";
import { useCircles } from "../hooks/use-circles";
import { useNewCircleSheet } from "../hooks/use-new-circle-sheet";

function OwnCircleRow({ circle }: { circle: Circle }): ReactNode {
  const { openPage } = useAppNavigation();
  const filedCount = useAppSelector(
    (state) => selectFiledContactsByCircleId(state).get(circle.id)?.length ?? 0,
  );
  const filedText = filedCount > 0 && `${filedCount.toLocaleString()} filed`;
  return (
    <CircleRow
      circle={circle}
      subtitle={joinNonEmpty([formatCircleSummary(circle), filedText], " · ")}
      trailing={<Icon icon={ChevronRightIcon} color="hint" />}
      onPress={() => openPage("Circle", { circleId: circle.id })}
    />
  );
}

/** A string is a heading. Every event adds a circle, so those are listed apart. */
function buildRows(circles: readonly Circle[]): (string | Circle)[] {
  const sections = {
    "Your circles": circles.filter((circle) => !circle.eventId),
    "From events": circles.filter((circle) => circle.eventId),
  };
  return Object.entries(sections).flatMap(([title, sectionCircles]) =>
    sectionCircles.length > 0 ? [title, ...sectionCircles] : [],
  );
}

export function CirclesPage(): ReactNode {
  const circles = useCircles();
  const isLoading = useIsLoading(circleCollection);
  const { openPage } = useAppNavigation();
  const openNewCircleSheet = useNewCircleSheet();
  const noticeRows = useCircleNotices({ includesOwnRequests: true });

  const header = (
    <Column gutter gap="md">
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          icon={CompassIcon}
          label="Discover"
          onPress={() => openPage("DiscoverCircles")}
        />
        <Button fill icon={PlusIcon} label="Create" onPress={openNewCircleSheet} />
      </Row>
      <ExpandablePanel rows={noticeRows} />
    </Column>
  );
  if (circles.length === 0 && !isLoading) {
    return (
      <FillScrollView>
        {header}
        <EmptyState
          icon={CircleDashedIcon}
          tone="accent"
          title="No circles yet"
          message="Create one to group your contacts or share photos and news, or discover one to join."
        />
      </FillScrollView>
    );
  }
  return (
    <List
      data={buildRows(circles)}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={<SkeletonList />}
      renderItem={({ item }) =>
        typeof item === "string" ? <SectionHeading title={item} /> : <OwnCircleRow circle={item} />
      }
    />
  );
}
