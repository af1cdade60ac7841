import type { Contact } from "@kithline/domain/contacts/contact";
import { areDifferentMembers } from "@kithline/domain/contacts/duplicates";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { getFirstName } from "shared/utils/format";
import { useDuplicateMatches } from "../hooks/use-duplicate-matches";
import { ContactPickerSheet } from "./ContactPickerSheet";
import { MergeSheet } from "./MergeSheet";

export function MergePickerSheet({ contact }: { contact: Contact }): ReactNode {
  const { openDrawer } = useDrawer();
  const matches = useDuplicateMatches(contact);
  return (
    <ContactPickerSheet
      title={`Merge ${getFirstName(contact.name)} with`}
      suggestedIds={matches.map((match) => match.person.id)}
      filter={(other) => other.id !== contact.id && !areDifferentMembers(contact, other)}
      onPick={([other]) => other && openDrawer(<MergeSheet contacts={[contact, other]} />)}
    />
  );
}
