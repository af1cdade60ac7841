import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

export const SQL_STATES = {
  foreignKeyViolation: "23503",
  uniqueViolation: "23505",
  deadlockDetected: "40P01",
} as const;

export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof DatabaseError ? cause.code : undefined;
}
