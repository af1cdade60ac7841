import { expect, test } from "vitest";
import { buildContact, type Contact } from "../contacts/contact";
import { addContactEdits } from "./lost-edits";

function buildStoredContact(fields: Partial<Contact>) {
  return buildContact({ ownerId: "owner", now: "" }, { id: "id", name: "Ben Adler", ...fields });
}

test.each([
  ["added text", "Likes sailing", "Likes sailing and jazz", "Likes sailing and jazz"],
  ["first text", "", "Likes sailing", "Likes sailing"],
  ["a changed line", "Sails\nHas one child", "Sails\nHas twins", "Sails\nHas one child\nHas twins"],
  ["a shortened line", "Budget 5000", "Budget 500", "Budget 5000\nBudget 500"],
  ["less text", "Sails\n\nHas twins", "Sails", "Sails\n\nHas twins"],
  ["no text", "Sails", "", "Sails"],
  ["text that would pass the limit", "x".repeat(20_000), "Sails", "x".repeat(20_000)],
])("a device's notes with %s remove nothing stored", (_name, stored, notes, expectedNotes) => {
  expect(addContactEdits(buildStoredContact({ notes: stored }), { notes }).notes).toBe(
    expectedNotes,
  );
});

test("a device's phone number goes beside the stored one", () => {
  const contact = addContactEdits(buildStoredContact({ phone: "555 0100" }), { phone: "555 0199" });
  expect(contact).toMatchObject({ phone: "555 0100", otherPhones: ["555 0199"] });
});

test("a recovered phone number that the owner typed stays marked as edited", () => {
  const deviceCopy = { phone: "555 0199", title: "Chair", editedFields: ["title", "phone"] };
  const contact = addContactEdits(buildStoredContact({ linkedUserId: "ben" }), deviceCopy);
  expect(contact.editedFields).toEqual(["phone"]);
});
