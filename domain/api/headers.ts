/** A UUID. The server applies the write that carries it at most once. */
export const IDEMPOTENCY_KEY_HEADER = "idempotency-key";

/** The server's clock in epoch milliseconds. The `Date` header only resolves to seconds. */
export const SERVER_TIME_HEADER = "server-time";
