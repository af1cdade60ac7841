import { DomainError } from "@kithline/domain/errors";
import { formatLimit } from "@kithline/domain/limits";
import type { FastifyInstance } from "fastify";

// The largest valid request, a whole event's tickets, has half as many of each.
const MAX_OBJECT_COUNT = 20_000;
const MAX_VALUE_COUNT = 100_000;

function isWithinLimits(json: string): boolean {
  let objectCount = 0;
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    if (character === "\\") index += 1;
    if (character === '"') isInString = !isInString;
    if (isInString) continue;
    if (character === "{") objectCount += 1;
    if (character === "," || character === "[") valueCount += 1;
    if (objectCount > MAX_OBJECT_COUNT || valueCount > MAX_VALUE_COUNT) return false;
  }
  return true;
}

/**
 * Refuses a JSON body with too many values before it is parsed. Validation keeps an issue for each
 * bad value, so 10 MB of `{},{},…` would take gigabytes.
 */
export function registerJsonLimits(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      // Many clients send this content type on every request, including those with no body.
      if (body === "") return done(null, undefined);
      if (isWithinLimits(body)) return parseJson(request, body, done);
      const message = `A request can hold at most ${formatLimit(MAX_OBJECT_COUNT)} records and ${formatLimit(MAX_VALUE_COUNT)} values.`;
      done(new DomainError(413, "too_large", message));
    },
  );
}
