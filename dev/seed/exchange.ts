import type { SeedStep } from "./seed-step";

export const seedExchange: SeedStep = async () => {};
