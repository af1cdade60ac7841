import type { AppFeature } from "core/features/feature";

export const chatFeature: AppFeature = {};
