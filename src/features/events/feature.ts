import type { AppFeature } from "core/features/feature";

export const eventsFeature: AppFeature = {};
