import type { ServerFeature } from "../../feature";

export const eventFeature: ServerFeature = {};
