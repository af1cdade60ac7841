import type { Card } from "@kithline/domain/profile/card";
import CircleIcon from "lucide-react-native/icons/circle";
import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { formatHeadline } from "shared/utils/format";
import { Avatar } from "./Avatar";
import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";

interface PersonRowProps extends Partial<ListRowProps> {
  person: Omit<Card, "id">;
  /** When set, the row is a checkbox. */
  isSelected?: boolean;
}

export function buildCheckboxRowProps(isSelected: boolean): Partial<ListRowProps> {
  const icon = isSelected ? CircleCheckIcon : CircleIcon;
  return {
    role: "checkbox",
    "aria-checked": isSelected,
    trailing: <Icon icon={icon} size={24} color={isSelected ? "accent" : "hint"} />,
  };
}

export function PersonRow({ person, isSelected, ...rowProps }: PersonRowProps): ReactNode {
  return (
    <ListRow
      leading={<Avatar person={person} />}
      title={person.name}
      subtitle={formatHeadline(person)}
      {...rowProps}
      {...(isSelected !== undefined && buildCheckboxRowProps(isSelected))}
    />
  );
}
