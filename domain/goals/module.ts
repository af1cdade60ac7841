import type { DomainModule } from "../sync/module";
import { createGoal, deleteGoal, updateGoal } from "./commands";
import { goalCollection } from "./goal";
import { goalRoutes } from "./routes";
import { mergeMovedGoals, updateGoalReminders, updateLastMet } from "./triggers";

export const goalModule: DomainModule = {
  routes: goalRoutes,
  collections: [goalCollection],
  commands: [createGoal, updateGoal, deleteGoal],
  triggers: [mergeMovedGoals, updateLastMet, updateGoalReminders],
};
