import { expect, test } from "vitest";
import { parseCountText } from "./count-text";

test.each(["1000", "1,000", "1.000", " 1 000 "])("%j is a thousand", (text) => {
  expect(parseCountText(text)).toBe(1_000);
});
