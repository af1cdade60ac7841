import { type Circle, circleCollection } from "@kithline/domain/circles/circle";
import { type Contact, contactCollection } from "@kithline/domain/contacts/contact";
import { type Goal, goalCollection } from "@kithline/domain/goals/goal";
import { createSelector } from "@reduxjs/toolkit";
import type { DateTime } from "luxon";
import { formatInstant } from "shared/utils/dates";
import { getDayNumber } from "shared/utils/day-numbers";
import { selectTable } from "store/records/selectors";
import type { RootState } from "store/types";
import { selectDeletedContactIds } from "./deleted-contacts";

export type GoalStatus = "overdue" | "dueToday" | "dueSoon" | "onTrack" | "paused";

// A goal is due soon in the last quarter of its round, and for a week at most.
const DUE_SOON_FRACTION = 0.25;
const MAX_DUE_SOON_DAYS = 7;

/** `today` is a day number. */
export function getGoalStatus({ active, dueAt, everyDays }: Goal, today: number): GoalStatus {
  if (!active) return "paused";
  const remainingDays = getDayNumber(dueAt) - today;
  if (remainingDays <= 0) return remainingDays < 0 ? "overdue" : "dueToday";
  const dueSoonDays = Math.min(Math.round(everyDays * DUE_SOON_FRACTION), MAX_DUE_SOON_DAYS);
  return remainingDays <= dueSoonDays ? "dueSoon" : "onTrack";
}

export function isGoalDue(goal: Goal, today: number): boolean {
  return goal.active && getDayNumber(goal.dueAt) <= today;
}

export function selectGoalForTarget(state: RootState, targetId: string): Goal | undefined {
  return selectTable(state, goalCollection).findBy("targetId", targetId)[0];
}

export function selectGoalTarget(state: RootState, goal: Goal): Contact | Circle | undefined {
  return goal.targetType === "contact"
    ? selectTable(state, contactCollection).get(goal.targetId)
    : selectTable(state, circleCollection).get(goal.targetId);
}

/** The goals whose contact or circle still exists, in no particular order. */
export const selectGoals = createSelector(
  (state: RootState) => selectTable(state, goalCollection),
  selectDeletedContactIds,
  (state: RootState) => selectTable(state, circleCollection),
  (goals, deletedContactIds, circles): readonly Goal[] =>
    goals
      .list()
      .filter(({ targetType, targetId }) =>
        targetType === "circle" ? circles.get(targetId) : !deletedContactIds.has(targetId),
      ),
);

interface GoalProgress {
  activeCount: number;
  dueCount: number;
  /** The earliest `dueAt` of an active goal. */
  nextDueAt: string | undefined;
}

export function summarizeGoals(goals: readonly Goal[], now: DateTime): GoalProgress {
  const endOfToday = formatInstant(now.endOf("day"));
  const progress: GoalProgress = { activeCount: 0, dueCount: 0, nextDueAt: undefined };
  for (const goal of goals) {
    if (!goal.active) continue;
    progress.activeCount += 1;
    if (goal.dueAt <= endOfToday) progress.dueCount += 1;
    if (!progress.nextDueAt || goal.dueAt < progress.nextDueAt) progress.nextDueAt = goal.dueAt;
  }
  return progress;
}
