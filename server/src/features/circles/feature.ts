import type { ServerFeature } from "../../feature";

export const circleFeature: ServerFeature = {};
