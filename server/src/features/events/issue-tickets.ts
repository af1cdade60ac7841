import type { ParsedInput } from "@kithline/domain/api/route";
import {
  contactAliasCollection,
  findContacts,
  getContactOrThrow,
} from "@kithline/domain/contacts/aliases";
import type { Contact } from "@kithline/domain/contacts/contact";
import type { eventRoutes, TicketRequest } from "@kithline/domain/events/routes";
import { assertNotCancelled } from "@kithline/domain/events/rules";
import { isActiveTicket, type Ticket } from "@kithline/domain/events/ticket";
import type { Card } from "@kithline/domain/profile/card";
import { and, eq, or } from "drizzle-orm";
import { equalsAny } from "../../db/columns";
import type { Write } from "../../sync/write";
import { allowEventCircleRejoin } from "../circles/event-circles";
import { loadCards } from "../profile/cards";
import { assertCapacityFor, isActiveTicketRow } from "./event-access";
import { type EventRow, type TicketRow, ticketsTable } from "./tables";
import { enqueueTicketEmails } from "./ticket-emails";
import { convertTicketRow } from "./ticket-repository";
import { buildTicketRow, insertTicketRows, updateTicketRows } from "./ticket-rows";

/** The tickets that a request may repeat. `byGuestId` is keyed by contact ids and user ids. */
interface KnownTickets {
  byId: Map<string, TicketRow>;
  byGuestId: Map<string | null, TicketRow>;
}

function addKnownTicket(known: KnownTickets, row: TicketRow): void {
  known.byId.set(row.id, row);
  if (!isActiveTicket(row)) return;
  if (row.contactId) known.byGuestId.set(row.contactId, row);
  if (row.holderUserId) known.byGuestId.set(row.holderUserId, row);
}

function listLinkedUserIds(contacts: readonly Contact[]): string[] {
  return contacts.flatMap((contact) => contact.linkedUserId ?? []);
}

async function loadKnownTickets(
  write: Write,
  event: EventRow,
  requests: readonly TicketRequest[],
  contacts: readonly Contact[],
): Promise<KnownTickets> {
  const records = await write.lockRecords(event.organizerId);
  const ticketIds = requests.map((request) => request.id);
  const contactIds = contacts.map((contact) => contact.id);
  // A ticket keeps the id that its contact had before a merge.
  const aliases = await records.findBy(contactAliasCollection, "contactId", contactIds);
  const isForRequestedGuest = or(
    equalsAny(ticketsTable.contactId, [...contactIds, ...aliases.map((alias) => alias.id)]),
    equalsAny(ticketsTable.holderUserId, listLinkedUserIds(contacts)),
  );
  const rows = await write.db
    .select()
    .from(ticketsTable)
    .where(
      and(
        eq(ticketsTable.eventId, event.id),
        or(equalsAny(ticketsTable.id, ticketIds), and(isActiveTicketRow, isForRequestedGuest)),
      ),
    );

  const known: KnownTickets = { byId: new Map(), byGuestId: new Map() };
  for (const row of rows) addKnownTicket(known, row);
  for (const { id, contactId } of aliases) {
    const row = known.byGuestId.get(id);
    if (row) known.byGuestId.set(contactId, row);
  }
  return known;
}

/** A blocked member has no `card`. Their ticket is only a link, which reveals no block. */
function buildHolderFields(
  contact: Contact,
  card: Card | undefined,
  sendEmail: boolean,
): Pick<TicketRow, "contactId" | "holderUserId" | "holderName" | "email"> {
  return {
    contactId: contact.id,
    holderUserId: card?.id ?? null,
    holderName: card?.name ?? contact.name,
    email: sendEmail && !contact.linkedUserId ? contact.email : null,
  };
}

/** Returns one ticket for each request, in order. Needs the event's lock. */
export async function issueTickets(
  write: Write,
  event: EventRow,
  { tickets: requests, sendEmail }: ParsedInput<typeof eventRoutes.issueTickets>,
): Promise<Ticket[]> {
  assertNotCancelled(event);
  const records = await write.lockRecords(event.organizerId);
  const contactIds = requests.flatMap((request) => request.contactId ?? []);
  const contacts = await findContacts(records, contactIds);
  const organizer = { ...write, userId: event.organizerId };
  const cards = await loadCards(organizer, listLinkedUserIds(contacts), "public");
  const known = await loadKnownTickets(write, event, requests, contacts);
  const savedCount = await write.db.$count(ticketsTable, eq(ticketsTable.eventId, event.id));

  const newRows: TicketRow[] = [];
  const tickets: Ticket[] = [];
  for (const { id, contactId, holderName } of requests) {
    const contact = contactId ? await getContactOrThrow(records, contactId) : undefined;
    const card = cards.get(contact?.linkedUserId ?? "");
    let row =
      known.byId.get(id) ??
      (contact && (known.byGuestId.get(contact.linkedUserId) ?? known.byGuestId.get(contact.id)));
    if (!row) {
      const holderFields = contact
        ? buildHolderFields(contact, card, sendEmail)
        : { holderName: holderName ?? `Guest ${savedCount + newRows.length + 1}` };
      row = buildTicketRow({ id, eventId: event.id, ...holderFields });
      addKnownTicket(known, row);
      newRows.push(row);
    } else if (card && !row.holderUserId && isActiveTicket(row) && !known.byGuestId.has(card.id)) {
      // The contact was linked to a member after this ticket was issued as a link.
      row = { ...row, holderUserId: card.id };
      addKnownTicket(known, row);
      await updateTicketRows(write, event, eq(ticketsTable.id, row.id), { holderUserId: card.id });
    }
    tickets.push(convertTicketRow(row));
  }

  await assertCapacityFor(write, event, newRows.length);
  await insertTicketRows(write, event, newRows);
  await enqueueTicketEmails(write, newRows);
  const holderIds = newRows.flatMap((row) => row.holderUserId ?? []);
  await allowEventCircleRejoin(write, event.circleId, holderIds);
  return tickets;
}
