import { parseCode } from "@kithline/domain/codes/codes";
import { createCodeExpiredError, createNotFoundError, DomainError } from "@kithline/domain/errors";
import { ticketCollection } from "@kithline/domain/events/ticket";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { buildNotBlockedCondition } from "../profile/cards";
import { type EventWithOrganizer, findEvents } from "./event-access";
import { eventsTable, type TicketRow, ticketsTable } from "./tables";

export interface CodeTarget {
  event: EventWithOrganizer;
  /** `undefined` for a join code. */
  ticket: TicketRow | undefined;
}

export function createVoidTicketError(): DomainError {
  return new DomainError(
    410,
    "ticket_void",
    "This ticket is void. Ask the organizer for a new one.",
  );
}

/** Looks up a join code or a ticket code. To a blocked `viewerId`, it looks like an expired code. */
export async function resolveCode(
  context: ServerContext,
  text: string,
  viewerId?: string,
): Promise<CodeTarget> {
  const parsedCode = parseCode(text);
  if (!parsedCode) throw createCodeExpiredError();
  const { kind, code } = parsedCode;

  let ticket: TicketRow | undefined;
  if (kind === "ticket") {
    [ticket] = await context.db.select().from(ticketsTable).where(eq(ticketsTable.code, code));
    if (!ticket) throw createNotFoundError(ticketCollection.label);
  }
  const [event] = await findEvents(
    context,
    and(
      ticket ? eq(eventsTable.id, ticket.eventId) : eq(eventsTable.joinCode, code),
      viewerId ? buildNotBlockedCondition(eventsTable.organizerId, viewerId) : undefined,
    ),
  );
  if (!event) throw createCodeExpiredError();
  return { event, ticket };
}
