import { createContact, updateContact } from "@kithline/domain/contacts/commands";
import { deleteContact } from "@kithline/domain/contacts/deletion-commands";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { saveScan } from "@kithline/domain/exchange/commands";
import { createId } from "@kithline/domain/ids";
import { buildCard } from "@kithline/domain/profile/card";
import { createEntry } from "@kithline/domain/timeline/commands";
import { scanTicket } from "features/door/door-thunks";
import { buildSendCall } from "store/chat/send-call";
import { submitCommands } from "store/sync/thunks";
import type { ApiMember } from "../../dev/api-member";
import { createRunningEvent, issueNamedTickets } from "../../dev/door-actions";
import type { Random } from "../../dev/seed/random";
import { startTestDevice } from "../support/test-device";

const TICKET_HOLDER_NAMES = Array.from({ length: 30 }, (_unused, index) => `Guest ${index}`);

/** What the clients were told is saved, which is exactly what the database has to hold. */
export function createExpectedState() {
  return {
    contacts: {} as Record<string, Record<string, string | boolean | null>>,
    entrySummaries: [] as string[],
    scannedPairs: new Set<string>(),
    messageTextsByPair: {} as Record<string, string[]>,
    scannedTicketCodes: [] as string[],
  };
}

export type ExpectedState = ReturnType<typeof createExpectedState>;

function buildExpectedContact(name: string) {
  return { name, title: null, company: null, notes: "", isDeleted: false };
}

/** Starts a member's two devices. Each edits its own field of one shared contact. */
export async function startClients(serverUrl: string, member: ApiMember, expected: ExpectedState) {
  const event = await createRunningEvent(member);
  const tickets = await issueNamedTickets(member, event.id, TICKET_HOLDER_NAMES);
  const sharedContact = { id: createId(), name: "Shared contact" };
  await member.api.call(contactRoutes.createContact, sharedContact);
  expected.contacts[sharedContact.id] = buildExpectedContact(sharedContact.name);

  return Promise.all(
    ["title", "company"].map(async (sharedField) => ({
      name: `${member.user.name} (${sharedField})`,
      device: await startTestDevice(serverUrl, member),
      ownContactIds: [] as string[],
      ...{ member, event, tickets, sharedContact, sharedField },
    })),
  );
}

export type Client = Awaited<ReturnType<typeof startClients>>[number];

interface OperationContext {
  /** Unique to the operation. */
  text: string;
  otherMember: ApiMember;
  expected: ExpectedState;
  random: Random;
}

type Operation = (client: Client, context: OperationContext) => Promise<void>;

const addContact: Operation = async ({ device, ownContactIds }, { text, expected }) => {
  const id = await device.submit(createContact, { id: createId(), name: text });
  ownContactIds.push(id);
  expected.contacts[id] = buildExpectedContact(text);
};

const editNewestContact: Operation = async (client, context) => {
  const id = client.ownContactIds.at(-1);
  if (!id) return addContact(client, context);
  await client.device.submit(updateContact, { id, notes: context.text });
  context.expected.contacts[id].notes = context.text;
};

const deleteOldestContact: Operation = async (client, context) => {
  const id = client.ownContactIds.shift();
  if (!id) return addContact(client, context);
  await client.device.submit(deleteContact, { id });
  context.expected.contacts[id].isDeleted = true;
};

const editSharedContact: Operation = async (
  { device, sharedContact, sharedField },
  { text, expected },
) => {
  await device.submit(updateContact, { id: sharedContact.id, [sharedField]: text });
  expected.contacts[sharedContact.id][sharedField] = text;
};

const logCall: Operation = async ({ device, ownContactIds, sharedContact }, { text, expected }) => {
  const contactId = ownContactIds.at(-1) ?? sharedContact.id;
  await device.submit(createEntry, { id: createId(), contactId, kind: "call", summary: text });
  expected.entrySummaries.push(text);
};

const scanCard: Operation = async ({ device, member }, { text, otherMember, expected }) => {
  const { shareToken } = otherMember.user;
  await device.submit(saveScan, {
    id: createId(),
    shareToken,
    at: new Date().toISOString(),
    note: text,
  });
  expected.entrySummaries.push(text);
  expected.scannedPairs.add(`${member.id} ${otherMember.id}`);
};

const sendText: Operation = async ({ name, device, member }, { text, otherMember, expected }) => {
  const pair = `${name} to ${otherMember.user.name}`;
  const draft = { text: `${pair}: ${text}` };
  const call = buildSendCall(member.id, buildCard(otherMember.user, "public"), draft);
  await device.store.dispatch(submitCommands([call]));
  (expected.messageTextsByPair[pair] ??= []).push(draft.text);
};

const checkInGuest: Operation = async ({ device, event, tickets }, { expected, random }) => {
  const { code } = random.pickItem(tickets);
  await device.store.dispatch(scanTicket(event.id, code));
  expected.scannedTicketCodes.push(code);
};

/** An operation that is listed twice is picked twice as often. */
export const OPERATIONS = [
  addContact,
  addContact,
  editNewestContact,
  deleteOldestContact,
  editSharedContact,
  logCall,
  scanCard,
  sendText,
  sendText,
  checkInGuest,
];
