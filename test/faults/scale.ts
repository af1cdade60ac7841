const SHORT_SCALE = {
  clientCount: 6,
  operationCount: 300,
  serverFaultCount: 2,
  socketCount: 40,
  guestCount: 20,
  timeoutMs: 180_000,
};

const LONG_SCALE = {
  clientCount: 50,
  operationCount: 10_000,
  serverFaultCount: 20,
  socketCount: 2_000,
  guestCount: 1_000,
  timeoutMs: 1_800_000,
};

/** `npm test` runs the short form, and `npm run test:faults` the long one. */
export const scale = process.env.FAULT_SCALE === "long" ? LONG_SCALE : SHORT_SCALE;

export const seed = Number(process.env.FAULT_SEED || 1);
