import type { Route } from "@kithline/domain/api/route";
import { CODE_EXPIRED, DomainError } from "@kithline/domain/errors";
import { getOrInsert } from "@kithline/domain/objects";
import type { Pool } from "pg";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { ServerContext } from "../context";
import type { MemberRequest, RouteHandler } from "../http/route-handler";
import { consumeRateLimit, type RateLimit, RateLimitError } from "./rate-limits";

// The window is short, because a phone's queued scans wait for its end.
export const MISSES_PER_ACCOUNT: RateLimit = {
  name: "code-misses",
  maxCount: 100,
  windowSeconds: 10 * 60,
  message: "Too many codes didn't work.",
};
// A whole venue shares one IP address.
export const MISSES_PER_IP_ADDRESS: RateLimit = {
  name: "code-misses-by-ip",
  maxCount: 5_000,
  windowSeconds: 10 * 60,
  message: "Too many codes from this network didn't work.",
};

const MISS_ERROR_CODES = [CODE_EXPIRED, "not_found"];

// Each server remembers who is past a limit, so that checking needs no query.
const blockedKeysByPool = new WeakMap<Pool, RateLimiterMemory>();

function getBlockedKeys({ pool }: ServerContext): RateLimiterMemory {
  return getOrInsert(
    blockedKeysByPool,
    pool,
    () => new RateLimiterMemory({ points: 0, duration: 0 }),
  );
}

/**
 * Counts only the look-ups that miss. Past the limit it refuses valid codes too, or the answer
 * would still tell them apart. Like `consumeRateLimit`, it must not run inside `runWrite`.
 */
async function limitMisses<Result>(
  context: ServerContext,
  limit: RateLimit,
  key: string,
  lookUpCode: () => Promise<Result>,
): Promise<Result> {
  const blockedKeys = getBlockedKeys(context);
  const block = await blockedKeys.get(key);
  if (block && block.msBeforeNext > 0) throw new RateLimitError(limit, block.msBeforeNext);

  async function countMiss(): Promise<void> {
    try {
      await consumeRateLimit(context, limit, key);
    } catch (error) {
      if (error instanceof RateLimitError) await blockedKeys.block(key, error.retryAfterMs / 1_000);
      throw error;
    }
  }

  try {
    return await lookUpCode();
  } catch (error) {
    if (error instanceof DomainError && MISS_ERROR_CODES.includes(error.code)) await countMiss();
    throw error;
  }
}

/** Wraps the handler of a member's route that takes a code. */
export function limitCodeMisses(handler: RouteHandler): RouteHandler {
  return {
    ...handler,
    handle: (request: MemberRequest<Route>) =>
      limitMisses(request, MISSES_PER_ACCOUNT, request.userId, () => handler.handle(request)),
  };
}

/** Runs a public page's look-up, whose visitor has no account to count against. */
export function limitVisitorCodeMisses<Result>(
  context: ServerContext,
  ipAddress: string,
  lookUpCode: () => Promise<Result>,
): Promise<Result> {
  return limitMisses(context, MISSES_PER_IP_ADDRESS, ipAddress, lookUpCode);
}
