import type { Contact } from "@kithline/domain/contacts/contact";
import type { ReactNode } from "react";
import { Button } from "shared/components/Button";
import { Row } from "shared/components/Stack";

interface SelectAllButtonProps {
  /** The contacts in view. Selecting them keeps those selected under an earlier search. */
  contacts: readonly Contact[];
  selectedIds: ReadonlySet<string>;
  onChange: (ids: readonly string[]) => void;
}

export function SelectAllButton({
  contacts,
  selectedIds,
  onChange,
}: SelectAllButtonProps): ReactNode {
  const isAllSelected = contacts.every(({ id }) => selectedIds.has(id));
  return (
    <Row gutter>
      <Button
        variant="link"
        label={isAllSelected ? "Select none" : "Select all"}
        onPress={() =>
          onChange(isAllSelected ? [] : [...selectedIds, ...contacts.map(({ id }) => id)])
        }
      />
    </Row>
  );
}
