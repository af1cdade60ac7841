import { expect, test } from "vitest";
import { buildTestContact } from "../../test/support/contact-records";
import { addMissingDetails, combineContacts } from "./merge";

function combine(primaryFields, duplicateFields) {
  return combineContacts(buildTestContact(primaryFields), buildTestContact(duplicateFields));
}

test("a merge keeps each distinct phone and email once", () => {
  expect(
    combine(
      { phone: "020 7946 0018", email: "a@example.com" },
      {
        phone: "(020) 7946-0018",
        otherPhones: ["555 0100"],
        email: "A@example.com",
        otherEmails: ["b@example.com"],
      },
    ),
  ).toMatchObject({
    phone: "020 7946 0018",
    otherPhones: ["555 0100"],
    email: "a@example.com",
    otherEmails: ["b@example.com"],
  });
});

test("a merge takes its origin from the earlier connection", () => {
  const origin = { connectedAt: "2020-01-01T00:00:00.000Z", source: "qr", place: "Web Summit" };
  expect(combine({ place: "Office" }, origin)).toMatchObject(origin);
});

test.each([
  ["scan", { source: "qr", originEntryId: "scan" }],
  ["event", { source: "event" }],
])("a merge does not give the earlier connection the place of a later %s", (_kind, fields) => {
  const merged = combine(
    { connectedAt: "2020-01-01T00:00:00.000Z" },
    { ...fields, place: "Summit" },
  );
  expect(merged).toMatchObject({ place: null, notes: "Also met at: Summit" });
});

test("a merge keeps both notes, followed by the values that it displaced", () => {
  const merged = combine(
    { name: "Ben Adler", title: "Partner", bio: "Invests.", notes: "First" },
    { name: "Benjamin", title: "Analyst", bio: "Sails.", notes: "Second" },
  );
  expect(merged.notes).toBe(
    "First\n\nSecond\n\nAlso saved as: Benjamin\nOther title: Analyst\nOther bio: Sails.",
  );
});

test("a merge keeps the circles of both", () => {
  expect(combine({ circleIds: ["a", "b"] }, { circleIds: ["b", "c"] }).circleIds).toEqual([
    "a",
    "b",
    "c",
  ]);
});

test("a merged contact is not its own introducer", () => {
  expect(combine({ introducedById: "duplicate" }, { id: "duplicate" }).introducedById).toBeNull();
});

test("replaying a patch made under an alias changes nothing", () => {
  const contact = buildTestContact({ notes: "Saved", phone: "555 0100" });
  const patch = { name: "Other Name", notes: "Queued", phone: "555 0199" };
  const patched = addMissingDetails(contact, patch);
  expect(addMissingDetails(patched, patch)).toEqual(patched);
});
