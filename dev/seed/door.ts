import type { SeedStep } from "./seed-step";

export const seedDoor: SeedStep = async () => {};
