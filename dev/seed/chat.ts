import type { SeedStep } from "./seed-step";

export const seedChat: SeedStep = async () => {};
