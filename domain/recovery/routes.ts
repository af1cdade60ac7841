import * as z from "zod";
import type { Route } from "../api/route";
import { FOLLOWED_FIELDS } from "../contacts/contact";
import { newContactSchema } from "../contacts/routes";
import { GOAL_TARGET_TYPES } from "../goals/goal";
import { everyDaysSchema } from "../goals/routes";
import { formatLimit, LIMITS } from "../limits";
import { REMINDER_STATUSES } from "../reminders/reminder";
import { reminderFieldsSchema } from "../reminders/routes";
import { entryPatchSchema } from "../timeline/routes";
import { createNullableTextSchema, idSchema, instantSchema } from "../validation";

/** The records that a device can give back, by collection name. Derived fields are left out. */
export const recoveredRecordSchemas = {
  contacts: newContactSchema.extend({
    id: idSchema,
    linkedUserId: idSchema.nullable(),
    bio: createNullableTextSchema("Bio", LIMITS.textLength),
    originEntryId: idSchema.nullable(),
    circleIds: z.array(idSchema),
    editedFields: z.array(z.enum(FOLLOWED_FIELDS)).max(FOLLOWED_FIELDS.length),
    deletedAt: instantSchema.nullable(),
  }),
  timelineEntries: entryPatchSchema.required().extend({ id: idSchema, contactId: idSchema }),
  goals: z.object({
    id: idSchema,
    targetType: z.enum(GOAL_TARGET_TYPES),
    targetId: idSchema,
    everyDays: everyDaysSchema,
    active: z.boolean(),
    lastMetAt: instantSchema.nullable(),
    lastEntryId: idSchema.nullable(),
    baselineAt: instantSchema.nullable(),
    countedContactIds: z.array(idSchema),
    ignoredEntryIds: z.array(idSchema),
    skippedAt: instantSchema.nullable(),
    createdAt: instantSchema,
  }),
  reminders: reminderFieldsSchema.extend({
    id: idSchema,
    status: z.enum(REMINDER_STATUSES),
    goalId: idSchema.nullable(),
    roundStartAt: instantSchema.nullable(),
  }),
};

function createRecordListSchema<Schema extends z.ZodType>(
  recordSchema: Schema,
): z.ZodDefault<z.ZodType<z.output<Schema>[]>> {
  const message = `Send at most ${formatLimit(LIMITS.recordsPerBulkWrite)} records at a time.`;
  // Zod checks every item before the length, and one empty record is a dozen issues.
  const truncateList = (value: unknown): unknown =>
    Array.isArray(value) ? value.slice(0, LIMITS.recordsPerBulkWrite + 1) : value;
  return z
    .preprocess(truncateList, z.array(recordSchema).max(LIMITS.recordsPerBulkWrite, message))
    .default([]);
}

const recoveredRecordsSchema = z.object({
  contacts: createRecordListSchema(recoveredRecordSchemas.contacts),
  timelineEntries: createRecordListSchema(recoveredRecordSchemas.timelineEntries),
  goals: createRecordListSchema(recoveredRecordSchemas.goals),
  reminders: createRecordListSchema(recoveredRecordSchemas.reminders),
});

export type RecoveredRecords = z.output<typeof recoveredRecordsSchema>;

export const recoveryRoutes = {
  recoverRecords: {
    method: "POST",
    path: "/sync/recovered-records",
    summary: "Give back my records that a restored backup lacks. A known record is only added to",
    isBulk: true,
    body: recoveredRecordsSchema,
  },
} satisfies Record<string, Route>;
