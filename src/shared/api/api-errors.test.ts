import { expect, test } from "vitest";
import { createResponseError, isRefusal } from "./api-errors";

test.each([
  [404, { code: "not_found", message: "We couldn't find that contact." }, true],
  [429, { code: "rate_limited", message: "Try again in a minute." }, false],
  [404, "404 page not found", false],
  [413, "<html>Request Entity Too Large</html>", true],
])("a %i with the body %j is a refusal: %s", (status, body, expected) => {
  expect(isRefusal(createResponseError(status, body))).toBe(expected);
});
