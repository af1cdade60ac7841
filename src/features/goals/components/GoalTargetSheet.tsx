import CircleDashedIcon from "lucide-react-native/icons/circle-dashed";
import UserIcon from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useCircles } from "features/circles";
import { ContactPickerSheet } from "features/contacts";
import { MenuItem } from "shared/components/MenuItem";
import { SectionHeading } from "shared/components/SectionHeading";
import { Sheet } from "shared/components/Sheet";
import { buildContactTarget, type GoalTarget } from "../goal-targets";
import { GoalFormSheet } from "./GoalFormSheets";

const TITLE = "Keep in touch with";

/** Asks whom a new goal is for. Without circles, it is the contact picker alone. */
export function GoalTargetSheet(): ReactNode {
  const { openDrawer } = useDrawer();
  const circles = useCircles();
  const openForm = (target: GoalTarget): void => openDrawer(<GoalFormSheet target={target} />);
  const contactPicker = (
    <ContactPickerSheet
      title={TITLE}
      onPick={([contact]) => contact && openForm(buildContactTarget(contact))}
    />
  );
  if (circles.length === 0) return contactPicker;

  return (
    <Sheet isList title={TITLE}>
      <MenuItem
        icon={UserIcon}
        tone="blue"
        label="A contact"
        onPress={() => openDrawer(contactPicker)}
      />
      <SectionHeading title="Or anyone in a circle" />
      {circles.map(({ id, name }) => (
        <MenuItem
          key={id}
          icon={CircleDashedIcon}
          tone="violet"
          label={name}
          onPress={() => openForm({ targetType: "circle", targetId: id, name })}
        />
      ))}
    </Sheet>
  );
}
