import type { Card } from "@kithline/domain/profile/card";
import type { ReactNode } from "react";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { Badge } from "shared/components/Badge";
import { Button } from "shared/components/Button";
import { PersonRow } from "shared/components/PersonRow";
import { showErrorToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { selectContactForMember } from "store/records/selectors";
import { useAppDispatch, useAppSelector } from "store/use-store";
import { addMemberContact } from "../add-member-contact";

export function MemberRow({ card }: { card: Card }): ReactNode {
  const dispatch = useAppDispatch();
  const { openPage } = useAppNavigation();
  const contact = useAppSelector((state) => selectContactForMember(state, card.id));
  const addition = useAsyncAction(() => dispatch(addMemberContact(card)), showErrorToast);

  if (contact) {
    return (
      <PersonRow
        person={card}
        trailing={<Badge tone="accent" label="In contacts" />}
        onPress={() => openPage("Contact", { contactId: contact.id })}
      />
    );
  }
  return (
    <PersonRow
      person={card}
      actions={
        <Button
          variant="secondary"
          size="small"
          label="Add"
          aria-label={`Add ${card.name}`}
          disabled={addition.isPending}
          onPress={() => addition.run()}
        />
      }
    />
  );
}
