import type { AppFeature } from "core/features/feature";
import { LogForAllMenuItem, LogMenuItem } from "./components/LogMenuItems";

export const timelineFeature: AppFeature = {
  slots: { contactMenu: LogMenuItem, contactGroupMenu: LogForAllMenuItem },
};
