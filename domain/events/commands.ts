import { buildCircle, circleCollection } from "../circles/circle";
import { createConflictError, createNotFoundError } from "../errors";
import { deriveId } from "../ids";
import { applyPatch } from "../objects";
import { userCollection } from "../profile/user";
import { defineCommand } from "../sync/command";
import type { RecordTransaction } from "../sync/record-transaction";
import { eventCollection, type EventRecord } from "./event";
import { eventRoutes } from "./routes";
import { assertNotCancelled, assertValidPeriod, getCapacityError } from "./rules";
import { isActiveTicket, ticketCollection } from "./ticket";

async function getOrganizedEvent(records: RecordTransaction, id: string): Promise<EventRecord> {
  const event = await records.get(eventCollection, id);
  if (event?.organizerId !== records.ownerId) throw createNotFoundError(eventCollection.label);
  return event;
}

export const createEvent = defineCommand({
  name: "createEvent",
  route: eventRoutes.createEvent,
  async apply(records, { venue = "", capacity = null, description = "", ...fields }) {
    const { id, title } = fields;
    if (await records.get(eventCollection, id)) return (await getOrganizedEvent(records, id)).id;
    assertValidPeriod(fields);

    const { ownerId, now } = records;
    const organizer = await records.get(userCollection, ownerId);
    const circleId = deriveId(id, "circle");
    records.put(eventCollection, {
      ...fields,
      venue,
      capacity,
      description,
      organizerId: ownerId,
      organizerName: organizer?.name ?? "",
      circleId,
      joinCode: null,
      isJoinOpen: true,
      cancelledAt: null,
    });
    const circle = buildCircle({ id: circleId, ownerId, name: title, eventId: id, createdAt: now });
    records.put(circleCollection, circle);
    return id;
  },
  describe: ({ title, venue, description }) => ({
    title: "New event",
    typedValues: [title, venue, description],
  }),
  getDefaultIdempotencyKey: ({ id }) => id,
});

export const updateEvent = defineCommand({
  name: "updateEvent",
  route: eventRoutes.updateEvent,
  async apply(records, { id, ...patch }) {
    const event = applyPatch(await getOrganizedEvent(records, id), patch);
    assertNotCancelled(event);
    assertValidPeriod(event);
    if (patch.capacity) {
      const tickets = await records.findBy(ticketCollection, "eventId", id);
      const message = getCapacityError(patch.capacity, tickets.filter(isActiveTicket).length);
      if (message) throw createConflictError("capacity_too_low", message);
    }
    records.put(eventCollection, event);
    return id;
  },
  describe: ({ title, venue, description }) => ({
    title: "Change to an event",
    typedValues: [title, venue, description],
  }),
});

export const cancelEvent = defineCommand({
  name: "cancelEvent",
  route: eventRoutes.cancelEvent,
  async apply(records, { id }) {
    const event = await getOrganizedEvent(records, id);
    records.put(eventCollection, { ...event, cancelledAt: event.cancelledAt ?? records.now });
    return id;
  },
  describe: () => ({ title: "Cancellation of an event" }),
});
