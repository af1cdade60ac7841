import { expect, test } from "vitest";
import { buildChannelUrl } from "./channel-urls";

test.each([
  ["call", "07700 900142", "GB", "tel:+447700900142"],
  ["call", "555-0117 ext. 12", null, "tel:5550117"],
  ["call", "ask reception", null, null],
  ["sms", "+1 (202) 555-0117", null, "sms:+12025550117"],
  ["whatsapp", "07700 900142", "GB", "whatsapp://send?phone=447700900142"],
  ["whatsapp", "07700 900142", null, null],
  ["telegram", "+44 7700 900142", null, "tg://resolve?phone=447700900142"],
  ["email", "a?bcc=b&c@example.com", null, "mailto:a%3Fbcc%3Db%26c@example.com"],
] as const)("%s to %s in region %s gives %s", (channel, address, region, expectedUrl) => {
  expect(buildChannelUrl(channel, address, region)).toBe(expectedUrl);
});
