import type { ServerFeature } from "../../feature";

export const goalFeature: ServerFeature = {};
