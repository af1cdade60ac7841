import { createCodeExpiredError, createNotFoundError } from "@kithline/domain/errors";
import { CALENDAR_MIME_TYPE, writeCalendarFile } from "@kithline/domain/events/calendar-file";
import { isActiveTicket, ticketCollection } from "@kithline/domain/events/ticket";
import type { FastifyInstance } from "fastify";
import type { ServerContext } from "../../context";
import { sendErrorPage } from "../../pages/error-page";
import { sendPage } from "../../pages/layout";
import type { EventWithOrganizer } from "./event-access";
import { createVoidTicketError, resolveCode } from "./event-codes";
import { renderJoinPage, renderTicketPage } from "./event-page-view";
import type { TicketRow } from "./tables";

interface CodeRoute {
  Params: { code: string };
}

const ROUTE_OPTIONS = { schema: { hide: true } };

async function getActiveTicket(
  context: ServerContext,
  code: string,
): Promise<{ event: EventWithOrganizer; ticket: TicketRow }> {
  const { event, ticket } = await resolveCode(context, code);
  if (!ticket) throw createNotFoundError(ticketCollection.label);
  if (!isActiveTicket(ticket)) throw createVoidTicketError();
  return { event, ticket };
}

/** Serves a ticket or an invitation to whoever holds its code, with no account or script. */
export async function registerEventPages(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  app.setErrorHandler(sendErrorPage);

  app.get<CodeRoute>("/t/:code", ROUTE_OPTIONS, async ({ params }, reply) => {
    const { event, ticket } = await getActiveTicket(context, params.code);
    return sendPage(reply, await renderTicketPage(event, ticket));
  });

  app.get<CodeRoute>("/e/:code", ROUTE_OPTIONS, async ({ params }, reply) => {
    const { event, ticket } = await resolveCode(context, params.code);
    // This page holds the join code, which a ticket code must not unlock.
    if (ticket || !event.isJoinOpen) throw createCodeExpiredError();
    return sendPage(reply, renderJoinPage(event));
  });

  // Not under /t/, whose links open the phone app.
  app.get<CodeRoute>("/event-codes/:code/calendar", ROUTE_OPTIONS, async ({ params }, reply) => {
    const { event } = await getActiveTicket(context, params.code);
    return reply
      .type(`${CALENDAR_MIME_TYPE}; charset=utf-8`)
      .header("cache-control", "no-store")
      .header("content-disposition", 'attachment; filename="event.ics"')
      .send(writeCalendarFile(event, new Date().toISOString()));
  });
}
