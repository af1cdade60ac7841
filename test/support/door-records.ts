import { randomBytes } from "node:crypto";
import { generateCode } from "@kithline/domain/codes/codes";
import { eventCollection, type EventRecord } from "@kithline/domain/events/event";
import { type Ticket, ticketCollection } from "@kithline/domain/events/ticket";
import { createId } from "@kithline/domain/ids";
import type { MemoryServer } from "../stand-ins/memory-server";

const EVENT_DURATION_MS = 3 * 3_600_000;

/** Gives a member of the memory server an event that starts now, with a ticket for each name. */
export function putDoorRecords(server: MemoryServer, organizerId: string, holderNames: string[]) {
  const event: EventRecord = {
    id: createId(),
    organizerId,
    organizerName: "Ana Reyes",
    title: "Open Studio",
    startAt: new Date().toISOString(),
    endAt: new Date(Date.now() + EVENT_DURATION_MS).toISOString(),
    venue: "",
    capacity: null,
    description: "",
    circleId: createId(),
    joinCode: generateCode("event", randomBytes),
    isJoinOpen: true,
    cancelledAt: null,
  };
  const tickets = holderNames.map((holderName): Ticket => ({
    id: createId(),
    eventId: event.id,
    holderUserId: null,
    holderName,
    code: generateCode("ticket", randomBytes),
    status: "issued",
    checkedInAt: null,
    voidedAt: null,
  }));
  server.putRecords(organizerId, eventCollection, [event]);
  server.putRecords(organizerId, ticketCollection, tickets);
  return tickets;
}
