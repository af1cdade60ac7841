import { expect, test } from "vitest";
import { buildBccUrl, personalizeText } from "./broadcast-text";

test.each([
  ["Hi {first name}!", "Dr. Ivy Chen", "Hi Ivy!"],
  ["Hi {first name}!", "Dr Ivy Chen", "Hi Ivy!"],
  ["Hi {first name}!", "Chen, Ivy", "Hi Ivy!"],
  ["{First Name}, {firstname}, {first_name}", "Ivy Chen", "Ivy, Ivy, Ivy"],
  ["Hi {first name}", "$& Co", "Hi $&"],
  ["Keep {company}", "Ivy Chen", "Keep {company}"],
])("personalizes %j for %s", (text, name, expectedText) => {
  expect(personalizeText(text, name)).toBe(expectedText);
});

test("neither the text nor an address can add a field to the email link", () => {
  const url = buildBccUrl(["a&to=b@example.com", "c@example.com"], "Hi {first name}\n&cc=d");
  expect([...new URL(url).searchParams]).toEqual([
    ["bcc", "a&to=b@example.com,c@example.com"],
    ["body", "Hi there\r\n&cc=d"],
  ]);
});
