import type { Contact } from "@kithline/domain/contacts/contact";
import LinkIcon from "lucide-react-native/icons/link";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import { type ReactNode, useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { Button } from "shared/components/Button";
import { DetailLine } from "shared/components/DetailLine";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { Toggle } from "shared/components/Toggle";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { formatCount } from "shared/utils/format";
import { useIssueTickets } from "../hooks/use-issue-tickets";

interface ContactTicketsSheetProps {
  eventId: string;
  contacts: readonly Contact[];
  /** Called after the sheet has closed itself, to choose the contacts again. */
  onChange: () => void;
}

/** Says how each chosen contact will get their ticket, and issues them. */
export function ContactTicketsSheet({
  eventId,
  contacts,
  onChange,
}: ContactTicketsSheetProps): ReactNode {
  const { closeDrawer } = useDrawer();
  const [sendEmail, setSendEmail] = useState(true);
  const issueTickets = useIssueTickets(eventId);
  const guests = contacts.map(({ id }) => ({ contactId: id }));
  const issuing = useAsyncAction(() => issueTickets(guests, { sendEmail }));

  const memberCount = contacts.filter((contact) => contact.linkedUserId).length;
  const emailCount = contacts.filter((contact) => !contact.linkedUserId && contact.email).length;
  const linkCount = contacts.length - memberCount - (sendEmail ? emailCount : 0);

  function changeContacts(): void {
    closeDrawer();
    onChange();
  }

  return (
    <Sheet title="Tickets for contacts">
      {memberCount > 0 && (
        <DetailLine
          icon={SmartphoneIcon}
          text={`${formatCount(memberCount, "ticket goes", "tickets go")} straight to Kithline.`}
        />
      )}
      {linkCount > 0 && (
        <DetailLine
          icon={LinkIcon}
          text={`${formatCount(linkCount, "ticket is a link", "tickets are links")} for you to share.`}
        />
      )}
      {emailCount > 0 && (
        <Toggle
          label={`Email ${formatCount(emailCount, "ticket link")}`}
          description="For contacts with no account. They also hear of changes."
          value={sendEmail}
          onChange={setSendEmail}
        />
      )}
      <Notice message={issuing.errorMessage} />
      <Button
        label={`Issue ${formatCount(contacts.length, "ticket")}`}
        isLoading={issuing.isPending}
        onPress={() => issuing.run()}
      />
      <Button variant="secondary" label="Change guests" onPress={changeContacts} />
    </Sheet>
  );
}
