import { DomainError } from "@kithline/domain/errors";
import { getTableName, lt } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { ServerContext } from "../context";
import { rateLimitsTable } from "../db/tables";
import { computeSignature } from "./signatures";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
  /** Shown before "Try again in N minutes." */
  message: string;
}

function formatDelay(delayMs: number): string {
  const minutes = Math.ceil(delayMs / 60_000);
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes > 1 ? `${minutes} minutes` : "a minute";
}

export class RateLimitError extends DomainError {
  constructor(
    limit: RateLimit,
    readonly retryAfterMs: number,
  ) {
    super(429, "rate_limited", `${limit.message} Try again in ${formatDelay(retryAfterMs)}.`);
  }
}

function createLimiter({ pool }: ServerContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: getTableName(rateLimitsTable),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

// Keys are hashed so that no address or user id outlives its account in this table.
function hashKey({ config }: ServerContext, key: string): string {
  return computeSignature(config, ["rate-limit", key]);
}

/**
 * Counts `count` uses against `key`, and throws a 429 past the limit. It takes its own connection,
 * so call it before `runWrite` and never inside, where a full pool would deadlock.
 */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  key: string,
  count = 1,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashKey(context, key), count);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(limit, rejection.msBeforeNext);
  }
}

/** Gives back one use, for an attempt that failed on the server's side. */
export async function refundRateLimit(
  context: ServerContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(context, limit).reward(hashKey(context, key));
}

export async function resetRateLimit(
  context: ServerContext,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(context, limit).delete(hashKey(context, key));
}

export async function deleteExpiredRateLimits({ db }: ServerContext): Promise<void> {
  await db.delete(rateLimitsTable).where(lt(rateLimitsTable.expire, Date.now()));
}
