import { goalRoutes } from "@kithline/domain/goals/routes";
import { createId } from "@kithline/domain/ids";
import { type ReminderPatch, reminderRoutes } from "@kithline/domain/reminders/routes";
import type { ApiMember } from "../../dev/api-member";
import { getInstantDaysAgo } from "./contact-records";

/** By default the goal is weekly and a day overdue. */
export function buildGoalInput(targetId: string, fields: object = {}) {
  return {
    id: createId(),
    targetType: "contact" as const,
    targetId,
    everyDays: 7,
    lastMetAt: getInstantDaysAgo(8),
    ...fields,
  };
}

export function putGoal({ api }: ApiMember, targetId: string, fields: object = {}) {
  return api.call(goalRoutes.createGoal, buildGoalInput(targetId, fields));
}

export function buildReminderInput(fields: ReminderPatch = {}) {
  return { id: createId(), title: "Send the proposal", dueAt: getInstantDaysAgo(0), ...fields };
}

export function putReminder({ api }: ApiMember, fields: ReminderPatch = {}) {
  return api.call(reminderRoutes.createReminder, buildReminderInput(fields));
}

export async function fetchReminders({ api }: ApiMember) {
  return (await api.call(reminderRoutes.listReminders, {})).items;
}

export async function fetchGoals({ api }: ApiMember) {
  return (await api.call(goalRoutes.listGoals, {})).items;
}
