import type { SeedStep } from "./seed-step";

export const seedHistory: SeedStep = async () => {};
