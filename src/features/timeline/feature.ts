import type { AppFeature } from "core/features/feature";
import { GroupLogMenuItem, LogMenuItem } from "./components/LogMenuItems";

export const timelineFeature: AppFeature = {
  slots: { contactMenu: LogMenuItem, contactGroupMenu: GroupLogMenuItem },
};
