import * as z from "zod";
import { createPageSchema, pageQuerySchema } from "../api/pagination";
import type { Route } from "../api/route";
import {
  createNullableTextSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from "../validation";
import { REMINDER_STATUSES, reminderSchema } from "./reminder";

const MAX_TITLE_LENGTH = 200;

export const reminderFieldsSchema = z.object({
  title: createTextSchema("A reminder", MAX_TITLE_LENGTH).min(1, "Say what to remind you of."),
  dueAt: instantSchema,
  contactId: idSchema.nullish(),
  eventId: idSchema.nullish(),
  eventTitle: createNullableTextSchema("The event's title", MAX_TITLE_LENGTH).optional(),
  interactionId: idSchema.nullish(),
  status: z.enum(REMINDER_STATUSES).optional(),
  snoozedUntil: instantSchema.nullish(),
  closedAt: instantSchema.nullish(),
});

export type ReminderPatch = Partial<z.output<typeof reminderFieldsSchema>>;

const reminderResource = { path: "/reminders/:id", params: idParamsSchema };

export const reminderRoutes = {
  listReminders: {
    method: "GET",
    path: "/reminders",
    summary: "List my reminders. A goal's reminder is listed once it is due",
    query: pageQuerySchema,
    response: createPageSchema(reminderSchema),
  },
  getReminder: {
    ...reminderResource,
    method: "GET",
    summary: "Read a reminder",
    response: reminderSchema,
  },
  createReminder: {
    ...reminderResource,
    method: "PUT",
    summary: "Create a reminder under the client's id",
    body: reminderFieldsSchema,
    response: reminderSchema,
  },
  updateReminder: {
    ...reminderResource,
    method: "PATCH",
    summary: "Edit, snooze, finish, cancel or reopen a reminder",
    body: reminderFieldsSchema.partial().extend({
      goalId: idSchema
        .nullish()
        .describe("The reminder's goal. With it, a change to a replaced reminder is ignored."),
    }),
    response: reminderSchema,
  },
  deleteReminder: { ...reminderResource, method: "DELETE", summary: "Delete a reminder" },
} satisfies Record<string, Route>;
