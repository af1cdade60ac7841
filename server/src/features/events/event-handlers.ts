import { randomBytes } from "node:crypto";
import { generateCode } from "@kithline/domain/codes/codes";
import { createNotFoundError } from "@kithline/domain/errors";
import { cancelEvent, createEvent, updateEvent } from "@kithline/domain/events/commands";
import { eventCollection } from "@kithline/domain/events/event";
import { eventRoutes } from "@kithline/domain/events/routes";
import { userCollection } from "@kithline/domain/profile/user";
import { eq } from "drizzle-orm";
import { handleRoute } from "../../http/route-handler";
import { handleCommand, respondWithRecord } from "../../sync/command-handler";
import { createEventCircle, renameEventCircle } from "../circles/event-circles";
import { lockOrganizedEvent, runOrganizerWrite } from "./event-access";
import { deleteEvent } from "./event-deletion";
import { getVisibleEvent, listEvents, markEventChanged } from "./event-repository";
import { enqueueNotices } from "./guest-notices";
import { buildCancellationMessage, buildChangeMessage } from "./mail-messages";
import { eventsTable } from "./tables";

const EMAILED_FIELDS = ["startAt", "endAt", "venue"] as const;

const respond = respondWithRecord(eventCollection);

const createHandler = handleCommand(createEvent, {
  async execute(request) {
    const { db, records, input } = request;
    const event = await records.getOrThrow(
      eventCollection,
      await createEvent.apply(records, input),
    );
    const isSaved = event.joinCode !== null;
    if (isSaved) return event.id;

    const newEvent = { ...event, joinCode: generateCode("event", randomBytes) };
    const { timeZone } = await records.getOrThrow(userCollection, event.organizerId);
    const { rowCount } = await db
      .insert(eventsTable)
      .values({ ...newEvent, timeZone })
      .onConflictDoNothing();
    // The row is skipped only when its id belongs to another member's event.
    if (rowCount === 0) throw createNotFoundError(eventCollection.label);
    records.put(eventCollection, newEvent);
    await createEventCircle(request, newEvent);
    return event.id;
  },
  respond,
});

const updateHandler = handleCommand(updateEvent, {
  async execute(request) {
    const { userId, records, input } = request;
    const before = await lockOrganizedEvent(request, userId, input.id);
    const after = await records.getOrThrow(
      eventCollection,
      await updateEvent.apply(records, input),
    );
    await markEventChanged(request, before);
    if (after.title !== before.title) await renameEventCircle(request, after.circleId, after.title);
    if (EMAILED_FIELDS.some((field) => after[field] !== before[field])) {
      const changedEvent = { ...before, ...after, joinCode: before.joinCode };
      await enqueueNotices(request, changedEvent, buildChangeMessage);
    }
    return input.id;
  },
  respond,
});

const cancelHandler = handleCommand(cancelEvent, {
  async execute(request) {
    const event = await lockOrganizedEvent(request, request.userId, request.input.id);
    await markEventChanged(request, event);
    await enqueueNotices(request, event, buildCancellationMessage);
    return cancelEvent.apply(request.records, request.input);
  },
  respond,
});

const resetJoinCodeHandler = handleRoute(eventRoutes.resetJoinCode, (request) =>
  runOrganizerWrite(request, request.input.id, async (write, { id, organizerId }) => {
    const joinCode = generateCode("event", randomBytes);
    await write.db.update(eventsTable).set({ joinCode }).where(eq(eventsTable.id, id));
    write.markChanged([organizerId], eventCollection, [id]);
    return getVisibleEvent({ ...write, userId: organizerId }, id);
  }),
);

export const eventHandlers = [
  handleRoute(eventRoutes.listEvents, (request) => listEvents(request, request.input)),
  handleRoute(eventRoutes.getEvent, (request) => getVisibleEvent(request, request.input.id)),
  handleRoute(eventRoutes.deleteEvent, (request) =>
    runOrganizerWrite(request, request.input.id, deleteEvent),
  ),
  createHandler,
  updateHandler,
  cancelHandler,
  resetJoinCodeHandler,
];
