import { eventRoutes } from "@kithline/domain/events/routes";
import { isActiveTicket, ticketCollection } from "@kithline/domain/events/ticket";
import TicketXIcon from "lucide-react-native/icons/ticket-x";
import type { ReactNode } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { ScanMessage } from "features/exchange";
import { Button } from "shared/components/Button";
import { Notice } from "shared/components/Notice";
import { ShareCodeButton } from "shared/components/ShareCodeButton";
import { Sheet } from "shared/components/Sheet";
import { Row } from "shared/components/Stack";
import { useAsyncAction } from "shared/hooks/use-async-action";
import { useConfirm } from "shared/hooks/use-confirm";
import { useContact, useRecord } from "store/records/use-records";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { describeDelivery } from "../event-display";
import { TicketPanel } from "./TicketPanel";

export function IssuedTicketSheet({ ticketId: id }: { ticketId: string }): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { closeDrawer } = useDrawer();
  const ticket = useRecord(ticketCollection, id);
  const contact = useContact(ticket?.contactId);
  const emailing = useAsyncAction(() =>
    dispatch(callRouteAndPull(eventRoutes.emailTicket, { id }, [contact?.id])),
  );

  if (!ticket || !isActiveTicket(ticket)) {
    const message = "It admits nobody. Issue a new ticket to let this guest back in.";
    return <ScanMessage icon={TicketXIcon} title="This ticket is void" message={message} />;
  }

  const confirmVoiding = (): void =>
    confirm({
      title: "Void this ticket?",
      message: `${ticket.holderName} can no longer get in or use the event circle, and the place becomes free.`,
      confirmLabel: "Void ticket",
      onConfirm: () => dispatch(callRouteAndPull(eventRoutes.voidTicket, { id })).then(closeDrawer),
    });

  return (
    <Sheet title="Ticket" description={describeDelivery(ticket)}>
      <TicketPanel ticket={ticket} />
      <Notice message={emailing.errorMessage} />
      <ShareCodeButton label="Share ticket link" code={ticket.code} />
      <Row gap="sm">
        {contact?.email && !contact.linkedUserId ? (
          <Button
            fill
            variant="secondary"
            label={ticket.emailStatus === "sent" ? "Email again" : "Email link"}
            isLoading={emailing.isPending}
            onPress={() => emailing.run()}
          />
        ) : null}
        <Button fill variant="danger" label="Void" onPress={confirmVoiding} />
      </Row>
    </Sheet>
  );
}
