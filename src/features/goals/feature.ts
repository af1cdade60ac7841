import type { AppFeature } from "core/features/feature";

export const goalsFeature: AppFeature = {};
