import { buildContact, type Contact } from "@kithline/domain/contacts/contact";
import { expect, test } from "vitest";
import { buildAudience } from "./audience";

const SOURCES = { senderId: "ana", contacts: [], members: [], blockedIds: new Set<string>() };
const IVY = { id: "ivy", name: "Ivy Chen" };

function buildOwnContact(name: string, fields: Partial<Contact>) {
  const owner = { ownerId: "ana", now: "2026-03-04T12:00:00.000Z" };
  return buildContact(owner, { id: name, name, ...fields });
}

test("a member who is chosen several times is one recipient, under my name for them", () => {
  const contacts = [buildOwnContact("Ivy C.", { linkedUserId: IVY.id })];
  const { recipients } = buildAudience({ ...SOURCES, contacts, members: [IVY, IVY] });
  expect(recipients).toMatchObject([{ id: IVY.id, name: "Ivy C." }]);
});

test("the sender is never a recipient", () => {
  const members = [{ id: "ana", name: "Ana Reyes" }, IVY];
  expect(buildAudience({ ...SOURCES, members })).toEqual({ recipients: [IVY], unreachable: [] });
});

test("a contact with no account is unreachable, with their email address", () => {
  const contacts = [buildOwnContact("Ben Adler", { email: "ben@example.com" })];
  expect(buildAudience({ ...SOURCES, contacts })).toMatchObject({
    recipients: [],
    unreachable: [{ email: "ben@example.com" }],
  });
});

test("a blocked member gets neither a message nor the email", () => {
  const contacts = [buildOwnContact(IVY.name, { linkedUserId: IVY.id, email: "ivy@example.com" })];
  const audience = buildAudience({ ...SOURCES, contacts, blockedIds: new Set([IVY.id]) });
  expect(audience.recipients).toEqual([]);
  expect(audience.unreachable.map(({ email }) => email)).toEqual([undefined]);
});
