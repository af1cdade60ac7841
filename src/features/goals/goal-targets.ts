import { circleCollection } from "@kithline/domain/circles/circle";
import type { Contact } from "@kithline/domain/contacts/contact";
import { listRecentContactIds } from "@kithline/domain/goals/circle-contacts";
import { createGoal, updateGoal } from "@kithline/domain/goals/commands";
import type { Goal } from "@kithline/domain/goals/goal";
import { createId } from "@kithline/domain/ids";
import { pickChangedFields } from "@kithline/domain/objects";
import { createSelector } from "@reduxjs/toolkit";
import { selectActiveContacts, selectContact, selectTable } from "store/records/selectors";
import { selectGoalForTarget } from "store/reminders/goal-selectors";
import { buildCommandCall } from "store/sync/command-call";
import { getServerNow, submitCommands } from "store/sync/thunks";
import type { AppThunk, RootState } from "store/types";

export interface GoalTarget extends Pick<Goal, "targetType" | "targetId"> {
  name: string;
}

export function buildContactTarget({ id, name }: Contact): GoalTarget {
  return { targetType: "contact", targetId: id, name };
}

const selectRecentContactIds = createSelector(
  selectActiveContacts,
  (state: RootState, targetId: string) => selectTable(state, circleCollection).get(targetId),
  (contacts, circle) => circle && listRecentContactIds(contacts, circle),
);

export function selectLastInteractionAt(state: RootState, target: GoalTarget): string | undefined {
  const { targetType, targetId } = target;
  const contactId =
    targetType === "contact" ? targetId : selectRecentContactIds(state, targetId)?.[0];
  return (contactId && selectContact(state, contactId)?.lastInteractionAt) ?? undefined;
}

/** Creates a goal for each target, or updates and resumes the one that it already has. */
export function saveGoals(
  targets: readonly GoalTarget[],
  fields: { everyDays: number; lastMetAt?: string },
): AppThunk<Promise<unknown>> {
  return (dispatch, getState) => {
    const state = getState();
    const at = dispatch(getServerNow());
    const calls = targets.map(({ targetType, targetId }) => {
      const goal = selectGoalForTarget(state, targetId);
      if (goal) {
        return buildCommandCall(updateGoal, {
          ...pickChangedFields(goal, { ...fields, active: true }),
          id: goal.id,
          at,
        });
      }
      const circleName = selectTable(state, circleCollection).get(targetId)?.name;
      const input = { ...fields, id: createId(), targetType, targetId, circleName, at };
      const context = selectRecentContactIds(state, targetId);
      return buildCommandCall(createGoal, input, { context });
    });
    return dispatch(submitCommands(calls));
  };
}
