import { contactCollection } from "@kithline/domain/contacts/contact";
import type { EventRecord } from "@kithline/domain/events/event";
import { createId } from "@kithline/domain/ids";
import { timelineCollection } from "@kithline/domain/timeline/entry";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { ServerContext } from "../../context";
import { enqueueJob, type Job } from "../../jobs/jobs";
import { runWrite, type Write } from "../../sync/write";
import { type EventRow, eventsTable, sharedEventsTable } from "./tables";

type MissingEntries = { ownerId: string; memberIds: string[] };

/**
 * Lists, for each participant, their contacts who were at the event and have no entry for it. A
 * guest learns only of the organizer and of those who joined the circle, because holding a ticket
 * shares nothing. A contact made at the event already shows it as its origin.
 */
async function listMissingEntries(
  { db }: ServerContext,
  { id, organizerId, circleId, startAt, endAt }: EventRow,
  userId: string | undefined,
): Promise<MissingEntries[]> {
  const { rows } = await db.execute<MissingEntries>(sql`
    WITH participants AS (
      SELECT ${organizerId}::uuid AS user_id, true AS is_listed
      UNION ALL
      SELECT holder_user_id, coalesce(member.shares_card AND member.status = 'active', false)
      FROM tickets LEFT JOIN circle_members member
        ON member.user_id = holder_user_id AND member.circle_id = ${circleId}
      WHERE event_id = ${id} AND tickets.status <> 'void' AND dismissed_at IS NULL
    )
    SELECT owner_id AS "ownerId", array_agg(linked_user_id::text) AS "memberIds"
    FROM contacts
    JOIN participants viewer ON viewer.user_id = owner_id
    JOIN participants member ON member.user_id = linked_user_id
    WHERE (member.is_listed OR owner_id = ${organizerId})
      AND ${userId ? sql`${userId}::uuid IN (owner_id, linked_user_id)` : sql`true`}
      AND (event_id = ${id} AND connected_at BETWEEN ${startAt} AND ${endAt}) IS NOT TRUE
      AND NOT EXISTS (
        SELECT FROM shared_events shared WHERE shared.event_id = ${id}
          AND shared.owner_id = contacts.owner_id AND shared.member_id = linked_user_id)
    GROUP BY owner_id`);
  return rows;
}

async function addEntries(
  write: Write,
  event: EventRow,
  { ownerId, memberIds }: MissingEntries,
): Promise<void> {
  const insertedRows = await write.db
    .insert(sharedEventsTable)
    .select(
      sql`SELECT ${event.id}::uuid, ${ownerId}::uuid, unnest(${sql.param(memberIds)}::uuid[])`,
    )
    .onConflictDoNothing()
    .returning({ memberId: sharedEventsTable.memberId });
  const newMemberIds = insertedRows.map((row) => row.memberId);

  const records = await write.lockRecords(ownerId);
  for (const contact of await records.findBy(contactCollection, "linkedUserId", newMemberIds)) {
    records.put(timelineCollection, {
      id: createId(),
      ownerId,
      contactId: contact.id,
      kind: "shared_event",
      at: event.startAt,
      summary: event.title,
      place: null,
    });
  }
}

/** On its schedule it covers recent events. With a payload it covers one member at one event. */
export const recordSharedEventsJob: Job<{ eventId?: string; userId?: string }> = {
  name: "recordSharedEvents",
  schedule: "*/15 * * * *",
  async run(context, { eventId, userId }) {
    const isSelected = eventId
      ? eq(eventsTable.id, eventId)
      : sql`${eventsTable.endAt} > now() - interval '3 days'`;
    const events = await context.db
      .select()
      .from(eventsTable)
      .where(
        and(isSelected, isNull(eventsTable.cancelledAt), sql`${eventsTable.startAt} <= now()`),
      );
    for (const event of events) {
      for (const entries of await listMissingEntries(context, event, userId)) {
        await runWrite(context, [entries.ownerId], (write) => addEntries(write, event, entries));
      }
    }
  },
};

/** A timeline holds nothing that is still to come, so an upcoming event waits for the schedule. */
export async function enqueueSharedEvents(
  write: Write,
  event: Pick<EventRecord, "id" | "startAt">,
  userId: string,
): Promise<void> {
  if (event.startAt > write.now) return;
  await enqueueJob(write, recordSharedEventsJob, { eventId: event.id, userId });
}
