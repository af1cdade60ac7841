import type { AppFeature } from "core/features/feature";
import { ContactGoalBadge, ContactGoalSection } from "./components/ContactGoal";
import {
  CircleGoalMenuItem,
  ContactGoalMenuItem,
  GroupGoalMenuItem,
  NewGoalMenuItem,
} from "./components/GoalMenuItems";
import { GoalSettings } from "./components/GoalSettings";
import { HomeGoals } from "./components/HomeGoals";
import { GoalsPage } from "./pages/GoalsPage";

declare module "core/navigation/routes" {
  interface StackRoutes {
    Goals: undefined;
  }
}

export const goalsFeature: AppFeature = {
  pages: { Goals: { component: GoalsPage, path: "goals" } },
  slots: {
    newMenu: NewGoalMenuItem,
    homeSections: HomeGoals,
    settings: GoalSettings,
    contactBadges: ContactGoalBadge,
    contactMenu: ContactGoalMenuItem,
    contactDetails: ContactGoalSection,
    contactGroupMenu: GroupGoalMenuItem,
    circleMenu: CircleGoalMenuItem,
  },
};
