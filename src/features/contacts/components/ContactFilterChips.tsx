import type { Contact } from "@kithline/domain/contacts/contact";
import type { ReactNode } from "react";
import { Chip, ChipScroller } from "shared/components/Chip";

export interface ContactFilter {
  id: string;
  label: string;
  includes: (contact: Contact) => boolean;
}

export const ALL_CONTACTS_FILTER: ContactFilter = { id: "all", label: "All", includes: () => true };

const FILTERS = [ALL_CONTACTS_FILTER];

/** One filter per chip. The list is filtered again whenever the selected filter's identity changes. */
export function useContactFilters(): readonly ContactFilter[] {
  return FILTERS;
}

interface ContactFilterChipsProps {
  filters: readonly ContactFilter[];
  selectedId: string;
  /** How many contacts the selected filter includes. */
  contactCount: number;
  onSelect: (filterId: string) => void;
}

export function ContactFilterChips({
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
}
