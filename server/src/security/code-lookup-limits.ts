import type { Route } from "@kithline/domain/api/route";
import { CODE_EXPIRED, DomainError } from "@kithline/domain/errors";
import { getOrInsert } from "@kithline/domain/objects";
import type { Pool } from "pg";
import { RateLimiterMemory } from "rate-limiter-flexible";
import type { MemberContext, ServerContext } from "../context";
import type { MemberRequest, RouteHandler } from "../http/route-handler";
import { consumeRateLimit, type RateLimit, RateLimitError } from "./rate-limits";

// The window is short, because a phone's queued scans wait for its end.
export const MISSES_PER_ACCOUNT: RateLimit = {
  name: "code-misses",
  maxCount: 100,
  windowSeconds: 10 * 60,
  message: "Too many codes didn't work.",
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

async function countMiss(request: MemberContext): Promise<void> {
  try {
    await consumeRateLimit(request, MISSES_PER_ACCOUNT, request.userId);
  } catch (error) {
    if (error instanceof RateLimitError) {
      await getBlockedKeys(request).block(request.userId, error.retryAfterMs / 1_000);
    }
    throw error;
  }
}

/**
 * Wraps the handler of a member's route that takes a code, and counts only the look-ups that miss.
 * Past the limit it refuses valid codes too, or the answer would still tell them apart. The public
 * pages have no such limit, since one visitor could use it to lock a whole venue's IP address out.
 */
export function limitCodeMisses(handler: RouteHandler): RouteHandler {
  async function handle(request: MemberRequest<Route>): Promise<unknown> {
    const blockedMs = (await getBlockedKeys(request).get(request.userId))?.msBeforeNext ?? 0;
    if (blockedMs > 0) throw new RateLimitError(MISSES_PER_ACCOUNT, blockedMs);
    try {
      return await handler.handle(request);
    } catch (error) {
      const isMiss = error instanceof DomainError && MISS_ERROR_CODES.includes(error.code);
      if (isMiss) await countMiss(request);
      throw error;
    }
  }
  return { ...handler, handle };
}
