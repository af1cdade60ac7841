import type { SeedStep } from "./seed-step";

export const seedCircles: SeedStep = async () => {};
