import type { Circle } from "@kithline/domain/circles/circle";
import type { Card } from "@kithline/domain/profile/card";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { SavedListFooter } from "features/saved-lists";
import { PersonRow } from "shared/components/PersonRow";
import { Sheet } from "shared/components/Sheet";
import { useMemberSearch } from "../hooks/use-member-search";

interface NextOwnerSheetProps {
  circle: Circle;
  /** Called after the sheet has closed itself. */
  onPick: (nextOwner: Card) => void;
}

export function NextOwnerSheet({ circle, onPick }: NextOwnerSheetProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const { members, searchField } = useMemberSearch(circle);
  const candidates = members.items?.filter((member) => member.role !== "owner");
  return (
    <Sheet
      isList
      title="Choose the next owner"
      description="They'll admit and remove members after you leave."
    >
      {searchField}
      {candidates?.map(({ card }) => (
        <PersonRow
          key={card.id}
          person={card}
          hasDivider={false}
          onPress={() => {
            closeDrawer();
            onPick(card);
          }}
        />
      ))}
      <SavedListFooter list={members} />
    </Sheet>
  );
}
