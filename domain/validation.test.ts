import { expect, test } from "vitest";
import {
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  nullableEmailSchema,
} from "./validation";

test.each(["x", "x".repeat(80), "ليلى حداد", "Ana 🌱"])("the name %j is kept, trimmed", (name) => {
  expect(nameSchema.parse(` ${name}\n`)).toBe(name);
});

test.each([
  ["  ", "Enter a name."],
  ["x".repeat(81), "Name can be at most 80 characters."],
  ["a\0b", "Name has a character that can't be saved."],
  ["a\udc00b", "Name has a character that can't be saved."],
])("the name %j is refused", (name, message) => {
  expect(() => nameSchema.parse(name)).toThrow(message);
});

test.each(["o'neil+events@mail.example.co.uk", "zoë@bücher.example"])(
  "%j is an address",
  (email) => {
    expect(emailSchema.parse(email)).toBe(email);
  },
);

test.each([
  "ana",
  "ana@example",
  "ana@example..com",
  "a@example.com,b@example.com",
  "Ana <a@example.com>",
  "a@example.com\r\nBcc: b@example.com",
  "a\u0001@example.com",
  "a@exam\u200bple.com",
])("%j is not an address", (email) => {
  expect(() => emailSchema.parse(email)).toThrow("Enter an email address");
});

test("a blank optional address becomes null", () => {
  expect(nullableEmailSchema.parse(" ")).toBeNull();
});

test("an id is lowercased", () => {
  expect(idSchema.parse("6F9619FF-8B86-4011-B42D-00C04FC964FF")).toBe(
    "6f9619ff-8b86-4011-b42d-00c04fc964ff",
  );
});

test("an instant is converted to UTC", () => {
  expect(instantSchema.parse("2026-03-01T00:30:00+02:00")).toBe("2026-02-28T22:30:00.000Z");
});

test.each([
  "2026-02-30T00:00:00Z",
  "2026-03-01",
  "2026-03-01T09:00:00",
  "0000-01-01T00:00:00Z",
  "1900-01-01T00:00:00+01:00",
])("%j is not an instant", (text) => {
  expect(() => instantSchema.parse(text)).toThrow("That date is not valid.");
});
