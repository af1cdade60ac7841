import { expect, test } from "vitest";
import { buildTestContact } from "../../../test/support/contact-records";
import { findDuplicateMatches, findDuplicatePairs } from "./duplicate-search";

const saved = buildTestContact({
  name: "René Test",
  phone: "+44 20 7946 0018",
  email: "rene@example.com",
  socialLinks: [{ type: "linkedin", url: "https://www.linkedin.com/in/rene" }],
  linkedUserId: "member",
});

test.each([
  [{ name: "test, rene" }, ["name"], false],
  [{ name: "R", phone: "(020) 7946-0018" }, ["phone"], false],
  [{ name: "R", phone: "020 7946 0018 ext. 12" }, ["phone"], false],
  [{ name: "R", socialLinks: [{ url: "https://uk.linkedin.com/in/rene?a=1" }] }, ["link"], false],
  [{ name: "Rene Test", otherEmails: ["RENE@example.com"] }, ["name", "email"], true],
])("%j matches on %j", async (candidate, reasons, isCertain) => {
  expect(await findDuplicateMatches([saved], candidate, "GB")).toEqual([
    { person: saved, reasons, isCertain },
  ]);
});

test.each([
  ["another member", { name: "René Test", linkedUserId: "other" }],
  ["a number with the same last digits", { name: "R", phone: "+1 202 546 0018" }],
  ["a blank form", { name: "", otherPhones: [""], otherEmails: [""] }],
])("%s does not match", async (_description, candidate) => {
  expect(await findDuplicateMatches([saved], candidate, "GB")).toEqual([]);
});

const duplicate = buildTestContact({ name: "R. Test", phone: "020 7946 0018" });
const contacts = [saved, buildTestContact({ name: "Ivy Chen" }), duplicate];

test("a pair of duplicates is suggested once", async () => {
  expect(await findDuplicatePairs(contacts, "GB", new Set())).toMatchObject([
    { person: saved, contact: duplicate },
  ]);
});

test("a dismissed pair stays hidden in either order", async () => {
  const [{ key }] = await findDuplicatePairs(contacts, "GB", new Set());
  expect(await findDuplicatePairs(contacts.toReversed(), "GB", new Set([key]))).toEqual([]);
});
