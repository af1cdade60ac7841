import { type ReactNode, useState } from "react";
import { DrawerFooter } from "core/drawer/DrawerFooter";
import { useDrawer } from "core/drawer/use-drawer";
import { CircleRow, useCircles } from "features/circles";
import { Button } from "shared/components/Button";
import { buildCheckboxRowProps } from "shared/components/PersonRow";
import { Sheet } from "shared/components/Sheet";
import { toggleId } from "../toggle-id";

interface CirclePickerSheetProps {
  initialIds: readonly string[];
  onPick: (circleIds: readonly string[]) => void;
}

export function CirclePickerSheet({ initialIds, onPick }: CirclePickerSheetProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const circles = useCircles();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const description =
    circles.length > 0
      ? "A circle adds its members and the contacts that you filed in it."
      : "You have no circles yet. Create or join one on the Circles tab.";

  function confirmSelection(): void {
    closeDrawer();
    onPick(selectedIds);
  }

  return (
    <Sheet isList title="Choose circles" description={description}>
      {circles.map((circle) => (
        <CircleRow
          key={circle.id}
          circle={circle}
          hasDivider={false}
          {...buildCheckboxRowProps(selectedIds.includes(circle.id))}
          onPress={() => setSelectedIds(toggleId(selectedIds, circle.id))}
        />
      ))}
      <DrawerFooter>
        <Button label="Done" onPress={confirmSelection} />
      </DrawerFooter>
    </Sheet>
  );
}
