import type { TimelineItem } from "@kithline/domain/timeline/item";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { PersonRow } from "shared/components/PersonRow";
import { formatHeadline } from "shared/utils/format";
import { isEncounter } from "../history-rows";

/** A person in a folded row or at a place, with what was noted on meeting them. */
export function ItemPersonRow({
  item,
  hasDivider,
}: {
  item: TimelineItem;
  hasDivider: boolean;
}): ReactNode {
  const { openPage } = useAppNavigation();
  const { contact, summary } = item;
  return (
    <PersonRow
      person={contact}
      subtitle={isEncounter(item) && summary ? summary : formatHeadline(contact)}
      hasDivider={hasDivider}
      onPress={() => openPage("Contact", { contactId: contact.id })}
    />
  );
}
