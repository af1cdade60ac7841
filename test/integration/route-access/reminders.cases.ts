import { goalRoutes } from "@kithline/domain/goals/routes";
import { createId } from "@kithline/domain/ids";
import { reminderRoutes } from "@kithline/domain/reminders/routes";
import { putContact } from "../../support/contact-records";
import { defineRouteCase, PRIVATE_TEXT, type RouteCaseContext } from "./route-case";

const OUTSIDER_REMINDER = { title: "Overwritten", dueAt: "2030-01-01T09:00:00.000Z" };
const WEEKLY_GOAL = { targetType: "contact", everyDays: 7 } as const;

async function createReminder({ owner }: RouteCaseContext) {
  const input = { ...OUTSIDER_REMINDER, id: createId(), title: PRIVATE_TEXT };
  const { id } = await owner.api.call(reminderRoutes.createReminder, input);
  return { id };
}

async function createGoal({ owner }: RouteCaseContext) {
  const contact = await putContact(owner, { name: PRIVATE_TEXT });
  const input = { ...WEEKLY_GOAL, id: createId(), targetId: contact.id };
  const { id } = await owner.api.call(goalRoutes.createGoal, input);
  return { id };
}

export const cases = [
  defineRouteCase(reminderRoutes.listReminders, 200, createReminder),
  defineRouteCase(reminderRoutes.getReminder, 404, createReminder),
  defineRouteCase(reminderRoutes.deleteReminder, 404, createReminder),
  ...[reminderRoutes.createReminder, reminderRoutes.updateReminder].map((route) =>
    defineRouteCase(route, 404, async (context) => ({
      ...(await createReminder(context)),
      ...OUTSIDER_REMINDER,
    })),
  ),
  defineRouteCase(reminderRoutes.createReminder, 404, async ({ owner }) => ({
    ...OUTSIDER_REMINDER,
    id: createId(),
    contactId: (await putContact(owner, { name: PRIVATE_TEXT })).id,
  })),
  defineRouteCase(goalRoutes.listGoals, 200, createGoal),
  defineRouteCase(goalRoutes.getGoal, 404, createGoal),
  defineRouteCase(goalRoutes.deleteGoal, 404, createGoal),
  defineRouteCase(goalRoutes.updateGoal, 404, async (context) => ({
    ...(await createGoal(context)),
    active: false,
  })),
  defineRouteCase(goalRoutes.createGoal, 404, async (context) => ({
    ...WEEKLY_GOAL,
    ...(await createGoal(context)),
    targetId: (await putContact(context.outsider)).id,
  })),
  defineRouteCase(goalRoutes.createGoal, 404, async ({ owner }) => ({
    ...WEEKLY_GOAL,
    id: createId(),
    targetId: (await putContact(owner, { name: PRIVATE_TEXT })).id,
  })),
];
