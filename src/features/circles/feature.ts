import type { AppFeature } from "core/features/feature";

export const circlesFeature: AppFeature = {};
