import type { SeedStep } from "./seed-step";

export const seedReminders: SeedStep = async () => {};
