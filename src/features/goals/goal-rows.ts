import type { Goal } from "@kithline/domain/goals/goal";
import { compareNewestFirst } from "@kithline/domain/instants";
import { isGoalDue } from "store/reminders/goal-selectors";

type GoalListRow = { type: "heading"; key: string } | { type: "goal"; key: string; goal: Goal };

/** Groups `goals` under headings, soonest first. `today` is a day number. */
export function buildGoalRows(goals: readonly Goal[], today: number): GoalListRow[] {
  const sortedGoals = [...goals].sort((first, second) =>
    compareNewestFirst(second.dueAt, first.dueAt),
  );
  const sections = {
    "Time to reach out": sortedGoals.filter((goal) => isGoalDue(goal, today)),
    "Coming up": sortedGoals.filter((goal) => goal.active && !isGoalDue(goal, today)),
    Paused: sortedGoals.filter((goal) => !goal.active),
  };
  return Object.entries(sections).flatMap(([title, sectionGoals]): GoalListRow[] => {
    const goalRows = sectionGoals.map((goal) => ({ type: "goal", key: goal.id, goal }) as const);
    return goalRows.length > 0 ? [{ type: "heading", key: title }, ...goalRows] : [];
  });
}
