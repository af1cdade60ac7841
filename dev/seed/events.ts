import type { SeedStep } from "./seed-step";

export const seedEvents: SeedStep = async () => {};
