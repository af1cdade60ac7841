import fc from "fast-check";
import { expect, test } from "vitest";
import { splitTextByLinks } from "./text-links";

test.each([
  ["See https://example.com/deck.", ["https://example.com/deck"]],
  ["Https://example.com/Deck", ["https://example.com/Deck"]],
  ["(www.example.com/a), then", ["https://www.example.com/a"]],
  ["https://example.com/wiki/Kith_(word)", ["https://example.com/wiki/Kith_(word)"]],
  ["Write to ivy+deck@example.com!", ["mailto:ivy%2Bdeck@example.com"]],
  ["javascript:alert(1) app://p/ABCD file:///notes www. https://", []],
])("finds the links in %j", (text, expectedUrls) => {
  expect(splitTextByLinks(text).flatMap((segment) => segment.url ?? [])).toEqual(expectedUrls);
});

test("the segments join back into the original text", () => {
  const unit = fc.constantFrom("https://", "www.", "a", "@", ".", "co", " ", "\n", "(", ")", "é");
  const property = fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
    const segmentTexts = splitTextByLinks(text).map((segment) => segment.text);
    expect(segmentTexts.join("")).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});
