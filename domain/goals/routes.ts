import * as z from "zod";
import { createPageSchema, pageQuerySchema } from "../api/pagination";
import type { Route } from "../api/route";
import { lostCircleNameSchema } from "../circles/routes";
import { idParamsSchema, idSchema, instantSchema } from "../validation";
import { GOAL_TARGET_TYPES, goalSchema } from "./goal";

const MAX_EVERY_DAYS = 365;
const EVERY_DAYS_MESSAGE = `Enter a whole number of days from 1 to ${MAX_EVERY_DAYS}.`;

export const everyDaysSchema = z
  .int(EVERY_DAYS_MESSAGE)
  .min(1, EVERY_DAYS_MESSAGE)
  .max(MAX_EVERY_DAYS, EVERY_DAYS_MESSAGE);

const goalFieldsSchema = z.object({
  everyDays: everyDaysSchema,
  active: z.boolean().optional(),
  lastMetAt: instantSchema
    .nullish()
    .describe("A baseline that only interactions logged afterwards can move."),
  at: instantSchema.optional().describe("When the owner made this write. Defaults to now."),
});

const goalResource = { path: "/goals/:id", params: idParamsSchema };

export const goalRoutes = {
  listGoals: {
    method: "GET",
    path: "/goals",
    summary: "List my goals",
    query: pageQuerySchema,
    response: createPageSchema(goalSchema),
  },
  getGoal: { ...goalResource, method: "GET", summary: "Read a goal", response: goalSchema },
  createGoal: {
    ...goalResource,
    method: "PUT",
    summary: "Create a goal under the client's id, replacing the target's earlier goal",
    body: goalFieldsSchema.extend({
      targetType: z.enum(GOAL_TARGET_TYPES),
      targetId: idSchema,
      circleName: lostCircleNameSchema,
    }),
    response: goalSchema,
  },
  updateGoal: {
    ...goalResource,
    method: "PATCH",
    summary: "Edit, pause or resume a goal",
    body: goalFieldsSchema.partial(),
    response: goalSchema,
  },
  deleteGoal: { ...goalResource, method: "DELETE", summary: "Delete a goal and its reminders" },
} satisfies Record<string, Route>;
