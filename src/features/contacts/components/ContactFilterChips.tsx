import { isContactInCircle } from "@kithline/domain/circles/circle";
import type { Contact } from "@kithline/domain/contacts/contact";
import { createSelector } from "@reduxjs/toolkit";
import { memo, type ReactNode } from "react";
import { Chip, ChipScroller } from "shared/components/Chip";
import { selectCircles } from "store/records/circle-selectors";
import { useAppSelector } from "store/use-store";

export interface ContactFilter {
  id: string;
  label: string;
  includes: (contact: Contact) => boolean;
}

export const ALL_CONTACTS_FILTER: ContactFilter = { id: "all", label: "All", includes: () => true };

const selectContactFilters = createSelector(selectCircles, (circles): ContactFilter[] => [
  ALL_CONTACTS_FILTER,
  ...circles.map((circle) => ({
    id: circle.id,
    label: circle.name,
    includes: (contact: Contact) => isContactInCircle(contact, circle),
  })),
]);

/** One filter per chip. The list is filtered again whenever the selected filter's identity changes. */
export function useContactFilters(): readonly ContactFilter[] {
  return useAppSelector(selectContactFilters);
}

interface ContactFilterChipsProps {
  filters: readonly ContactFilter[];
  selectedId: string;
  /** How many contacts the selected filter includes. */
  contactCount: number;
  onSelect: (filterId: string) => void;
}

export const ContactFilterChips = memo(function ContactFilterChips({
  filters,
  selectedId,
  contactCount,
  onSelect,
}: ContactFilterChipsProps): ReactNode {
  return (
    <ChipScroller>
      {filters.map(({ id, label }) => (
        <Chip
          key={id}
          label={id === selectedId ? `${label} ${contactCount.toLocaleString()}` : label}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipScroller>
  );
});
