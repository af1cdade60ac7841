import { eventRoutes, type TicketRequest } from "@kithline/domain/events/routes";
import type { Ticket } from "@kithline/domain/events/ticket";
import { createId, deriveId } from "@kithline/domain/ids";
import { useState } from "react";
import { useDrawer } from "core/drawer/use-drawer";
import { showToast } from "shared/components/Toast";
import { formatCount } from "shared/utils/format";
import { callRouteAndPull } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";
import { IssuedTicketSheet } from "../components/IssuedTicketSheet";

type IssueTickets = (
  guests: readonly Omit<TicketRequest, "id">[],
  options?: { sendEmail: boolean },
) => Promise<void>;

function needsSharing({ holderUserId, emailStatus }: Ticket): boolean {
  return !holderUserId && !emailStatus;
}

/** For drawer content, which it closes on success. */
export function useIssueTickets(eventId: string): IssueTickets {
  const dispatch = useAppDispatch();
  const { openDrawer, closeDrawer } = useDrawer();
  // Trying again after a lost response sends the same ids, so it issues nothing twice.
  const [requestId] = useState(createId);

  return async (guests, options) => {
    const tickets = guests.map((guest, index) => ({
      ...guest,
      id: deriveId(requestId, String(index)),
    }));
    const { items } = await dispatch(
      callRouteAndPull(eventRoutes.issueTickets, { id: eventId, tickets, ...options }),
    );
    const ticketToShare = items.length === 1 ? items.find(needsSharing) : undefined;
    const shareAction = ticketToShare && {
      label: "Share",
      onPress: () => openDrawer(<IssuedTicketSheet ticketId={ticketToShare.id} />),
    };
    closeDrawer();
    showToast(`${formatCount(tickets.length, "ticket")} issued.`, shareAction);
  };
}
