import { mergeContacts } from "@kithline/domain/contacts/commands";
import { type Contact, listEmails, listPhones } from "@kithline/domain/contacts/contact";
import { combineContacts } from "@kithline/domain/contacts/merge";
import { joinNonEmpty } from "@kithline/domain/text";
import CalendarIcon from "lucide-react-native/icons/calendar";
import MailIcon from "lucide-react-native/icons/mail";
import PhoneIcon from "lucide-react-native/icons/phone";
import StickyNoteIcon from "lucide-react-native/icons/sticky-note";
import { type ReactNode, useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { Field } from "shared/components/Field";
import { Notice } from "shared/components/Notice";
import { Panel } from "shared/components/Panel";
import { buildCheckboxRowProps, PersonRow } from "shared/components/PersonRow";
import { Sheet } from "shared/components/Sheet";
import { showToast } from "shared/components/Toast";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { formatDate } from "shared/utils/dates";
import { formatHeadline } from "shared/utils/format";
import { submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

const CHOICE_LABEL = "Name and role to show";

/** Tells apart two contacts who may have the same name and no role. */
export function describeDuplicate(contact: Contact): string {
  return formatHeadline(contact) || (contact.email ?? contact.phone ?? "");
}

/** Prefers the linked contact, so that the result keeps following the card, then the older one. */
function pickDefaultPrimary(first: Contact, second: Contact): Contact {
  const older = second.connectedAt < first.connectedAt ? second : first;
  return [first, second].find((contact) => contact.linkedUserId) ?? older;
}

interface MergeSheetProps {
  contacts: readonly [Contact, Contact];
  onMerged?: () => void;
}

export function MergeSheet({ contacts, onMerged }: MergeSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { closeDrawer } = useDrawer();
  const [first, second] = contacts;
  const [primary, setPrimary] = useState(pickDefaultPrimary(first, second));
  const duplicate = primary === first ? second : first;
  const merged = combineContacts(primary, duplicate);

  const merge = useAsyncAction(async () => {
    await dispatch(submitCommand(mergeContacts, { id: primary.id, duplicateId: duplicate.id }));
    closeDrawer();
    onMerged?.();
    showToast(`Merged into ${merged.name}.`);
  });

  return (
    <Sheet title="Merge contacts" description="They become one contact. This can't be undone.">
      <Field label={CHOICE_LABEL}>
        <Panel isPadded={false} role="radiogroup" aria-label={CHOICE_LABEL}>
          {contacts.map((contact) => (
            <PersonRow
              key={contact.id}
              person={contact}
              subtitle={describeDuplicate(contact)}
              {...buildCheckboxRowProps(contact === primary)}
              role="radio"
              hasDivider={contact === first}
              onPress={() => setPrimary(contact)}
            />
          ))}
        </Panel>
      </Field>
      <DetailLine icon={PhoneIcon} text={listPhones(merged).join("\n")} />
      <DetailLine icon={MailIcon} text={listEmails(merged).join("\n")} />
      <DetailLine
        icon={CalendarIcon}
        text={joinNonEmpty(
          [`Connected since ${formatDate(merged.connectedAt)}`, merged.place],
          " · ",
        )}
      />
      <DetailLine
        icon={StickyNoteIcon}
        text="Both timelines and all notes are kept. A different name or role goes into the notes."
      />
      <Notice message={merge.errorMessage} />
      <Button label="Merge" isLoading={merge.isPending} onPress={() => merge.run()} />
    </Sheet>
  );
}
