import type { ServerFeature } from "../../feature";

export const doorFeature: ServerFeature = {};
