import type { Contact } from "@kithline/domain/contacts/contact";
import { eventCollection } from "@kithline/domain/events/event";
import { getIssueError } from "@kithline/domain/events/rules";
import { isActiveTicket, ticketCollection } from "@kithline/domain/events/ticket";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import QrCodeIcon from "lucide-react-native/icons/qr-code";
import TicketIcon from "lucide-react-native/icons/ticket";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { useAppNavigation } from "core/navigation/use-app-navigation";
import { ContactPickerSheet } from "features/contacts";
import { ScanMessage } from "features/exchange";
import { Badge } from "shared/components/Badge";
import { Button } from "shared/components/Button";
import { MenuItem } from "shared/components/MenuItem";
import { Notice } from "shared/components/Notice";
import { Sheet } from "shared/components/Sheet";
import { SkeletonList } from "shared/components/Skeleton";
import { selectIsOnline } from "store/network/slice";
import { useRecord, useRecordsBy } from "store/records/use-records";
import { useAppSelector } from "store/use-store";
import { describeTicketCount } from "../event-display";
import { ContactTicketsSheet } from "./ContactTicketsSheet";
import { GuestTicketsForm } from "./GuestTicketsForm";
import { JoinCodeSheet } from "./JoinCodeSheet";

const TITLE = "Issue tickets";

export function IssueTicketsSheet({ eventId }: { eventId: string }): ReactNode {
  const { openDrawer, closeDrawer } = useDrawer();
  const { openPage } = useAppNavigation();
  const event = useRecord(eventCollection, eventId);
  const isOnline = useAppSelector(selectIsOnline);
  const activeTickets = useRecordsBy(ticketCollection, "eventId", eventId).filter(isActiveTicket);

  if (!event?.joinCode) {
    if (isOnline) return <SkeletonList rowCount={3} />;
    const message = "This event is saved on your device. You can issue tickets once you reconnect.";
    return <ScanMessage icon={CloudOffIcon} title="You're offline" message={message} />;
  }

  const description = describeTicketCount(event, activeTickets.length);
  const issueError = getIssueError(event, activeTickets.length, 1);
  if (issueError) {
    const editEvent = (): void => {
      closeDrawer();
      openPage("EditEvent", { eventId });
    };
    return (
      <Sheet title={TITLE} description={`${description}. Void a ticket or add places.`}>
        <Notice tone="amber" message={issueError} />
        <Button variant="secondary" label="Change capacity" onPress={editEvent} />
      </Sheet>
    );
  }

  const holderIds = new Set(
    activeTickets.flatMap((ticket) => ticket.holderUserId ?? ticket.contactId ?? []),
  );
  const needsTicket = ({ id, linkedUserId }: Contact): boolean =>
    !holderIds.has(id) && !holderIds.has(linkedUserId ?? id);

  function pickContacts(pickedContacts: readonly Contact[]): void {
    openDrawer(
      <ContactPickerSheet
        isMultiple
        title="Who gets a ticket?"
        confirmLabel="Continue"
        initialIds={pickedContacts.map((contact) => contact.id)}
        filter={needsTicket}
        onPick={(contacts) => {
          if (contacts.length === 0) return;
          openDrawer(
            <ContactTicketsSheet
              {...{ eventId, contacts }}
              onChange={() => pickContacts(contacts)}
            />,
          );
        }}
      />,
    );
  }

  return (
    <Sheet isList title={TITLE} description={description}>
      {!isOnline && (
        <Notice
          isFullWidth
          tone="amber"
          icon={CloudOffIcon}
          message="Issuing tickets needs a connection."
        />
      )}
      <MenuItem
        icon={UsersIcon}
        tone="accent"
        label="To contacts"
        description="In Kithline, or as an emailed link"
        onPress={() => pickContacts([])}
      />
      <MenuItem
        icon={TicketIcon}
        tone="blue"
        label="To other guests"
        description="Links that you share, named or not"
        onPress={() => openDrawer(<GuestTicketsForm eventId={eventId} />)}
      />
      <MenuItem
        icon={QrCodeIcon}
        tone="violet"
        label="Join code"
        description="Guests take their own ticket"
        trailing={
          event.isJoinOpen ? <Badge tone="accent" label="Open" /> : <Badge label="Closed" />
        }
        onPress={() => openDrawer(<JoinCodeSheet eventId={eventId} />)}
      />
    </Sheet>
  );
}
