import type { ServerFeature } from "../../feature";

export const reminderFeature: ServerFeature = {};
