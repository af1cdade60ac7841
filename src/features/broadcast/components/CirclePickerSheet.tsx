import UsersRoundIcon from "lucide-react-native/icons/users-round";
import { type ReactNode, useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useCircles } from "features/circles";
import { Button } from "shared/components/Button";
import { IconBadge } from "shared/components/IconBadge";
import { ListRow } from "shared/components/ListRow";
import { buildCheckboxRowProps } from "shared/components/PersonRow";
import { Sheet } from "shared/components/Sheet";
import { Column } from "shared/components/Stack";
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
    <Column gap="md">
      <Sheet isList title="Choose circles" description={description}>
        {circles.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<IconBadge icon={UsersRoundIcon} tone="accent" size={36} />}
            title={name}
            hasDivider={false}
            {...buildCheckboxRowProps(selectedIds.includes(id))}
            onPress={() => setSelectedIds(toggleId(selectedIds, id))}
          />
        ))}
      </Sheet>
      <Column gutter>
        <Button label="Done" onPress={confirmSelection} />
      </Column>
    </Column>
  );
}
