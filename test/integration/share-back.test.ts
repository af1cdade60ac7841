import { accountRoutes } from "@kithline/domain/accounts/routes";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { exchangeRoutes } from "@kithline/domain/exchange/routes";
import { createId } from "@kithline/domain/ids";
import { safetyRoutes } from "@kithline/domain/safety/routes";
import { syncRoutes } from "@kithline/domain/sync/routes";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import {
  listContacts,
  listInteractions,
  listSuggestions,
  scanMember,
} from "../support/exchange-actions";
import { startTestServer, type TestServer } from "../support/test-server";

const MET_AT = "2025-03-14T18:30:00.000Z";
const ANA_EMAIL = "ana@fieldnote.example";

let server: TestServer;
let ana: ApiMember;
let ben: ApiMember;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  ana = await server.createMember({
    name: "Ana Reyes",
    email: ANA_EMAIL,
    phone: "+44 7700 900111",
    sharedFields: ["email"],
  });
  ben = await server.createMember({ name: "Ben Adler" });
});

async function shareBack(id = createId()) {
  await scanMember(ana, ben, { id, at: MET_AT, shareBack: true, note: "Mine", place: "Hall 2" });
  const [suggestion] = await listSuggestions(ben);
  return suggestion!;
}

function addAnaFromDiscover() {
  return ben.api.call(contactRoutes.createContact, {
    id: createId(),
    name: "Ana",
    linkedUserId: ana.id,
  });
}

async function blockAna() {
  await ben.api.call(safetyRoutes.blockMember, { memberId: ana.id, name: "Ana" });
}

test("a scan without share-back gives the other member nothing", async () => {
  await scanMember(ana, ben);

  expect(await listSuggestions(ben)).toEqual([]);
  expect(await addAnaFromDiscover()).toMatchObject({ email: null });
});

test("a share-back carries the shared fields, and neither the note nor the place", async () => {
  expect(await shareBack()).toEqual({
    id: expect.any(String),
    ownerId: ben.id,
    memberId: ana.id,
    details: { id: ana.id, name: "Ana Reyes", email: ANA_EMAIL },
    message: "",
    metAt: MET_AT,
  });
});

test("accepting adds a linked contact dated from the meeting", async () => {
  const { id } = await shareBack();

  const { contact } = await ben.api.call(exchangeRoutes.acceptSuggestion, { id });

  expect(contact).toMatchObject({ linkedUserId: ana.id, email: ANA_EMAIL, connectedAt: MET_AT });
  expect(await listSuggestions(ben)).toEqual([]);
});

test("two devices that accept one share-back log one meeting and keep the note", async () => {
  const { id } = await shareBack();

  for (const note of ["", "From the tablet"]) {
    await ben.api.call(
      exchangeRoutes.acceptSuggestion,
      { id, note },
      { idempotencyKey: createId() },
    );
  }

  expect(await listInteractions(ben)).toMatchObject([{ summary: "From the tablet" }]);
});

test("a replayed scan does not bring back a dismissed share-back", async () => {
  const scanId = createId();
  const { id } = await shareBack(scanId);
  await ben.api.call(exchangeRoutes.dismissSuggestion, { id });

  expect(await shareBack(scanId)).toBeUndefined();
});

test("a share-back completes a contact from Discover without a suggestion", async () => {
  await addAnaFromDiscover();

  expect(await shareBack()).toBeUndefined();
  expect(await listContacts(ben)).toMatchObject([{ email: ANA_EMAIL, phone: null }]);
});

test("a share-back adds the card's email after one that I typed", async () => {
  const { id } = await addAnaFromDiscover();
  await ben.api.call(contactRoutes.updateContact, { id, email: "guess@fieldnote.example" });

  await shareBack();

  expect(await listContacts(ben)).toMatchObject([
    { email: "guess@fieldnote.example", otherEmails: [ANA_EMAIL] },
  ]);
});

test("members who scan each other at once are left with no suggestions", async () => {
  await Promise.all([
    scanMember(ana, ben, { shareBack: true }),
    scanMember(ben, ana, { shareBack: true }),
  ]);

  expect([...(await listSuggestions(ana)), ...(await listSuggestions(ben))]).toEqual([]);
});

test("a block stops a share-back", async () => {
  await blockAna();

  await expect(shareBack()).rejects.toMatchObject({ status: 410 });
});

test("a block withdraws a pending share-back", async () => {
  const { id } = await shareBack();
  await blockAna();

  expect(await listSuggestions(ben)).toEqual([]);
  await expect(ben.api.call(exchangeRoutes.acceptSuggestion, { id })).rejects.toMatchObject({
    status: 404,
  });
});

test("deleting the sender's account removes the share-back from the recipient's devices", async () => {
  const { id } = await shareBack();
  const { cursor } = await ben.api.call(syncRoutes.pullChanges, {});

  await ana.api.call(accountRoutes.deleteAccount, {});

  const { changes } = await ben.api.call(syncRoutes.pullChanges, { cursor });
  expect(changes).toEqual([{ collection: "suggestions", records: [], removedIds: [id] }]);
});
