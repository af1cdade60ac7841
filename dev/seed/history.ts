import type { ContactSource } from "@kithline/domain/contacts/contact";
import { contactRoutes } from "@kithline/domain/contacts/routes";
import { createId } from "@kithline/domain/ids";
import { foldText } from "@kithline/domain/text";
import { timelineRoutes } from "@kithline/domain/timeline/routes";
import type { ApiMember } from "../api-member";
import {
  SAMPLE_COMPANIES,
  SAMPLE_ENTRIES,
  SAMPLE_GATHERINGS,
  SAMPLE_NAMES,
  SAMPLE_NOTES,
  SAMPLE_TITLES,
} from "./history-samples";
import { createRandom, type Random } from "./random";
import { getInstantDaysAgo, type SeedMembers, type SeedStep } from "./seed-step";

const HISTORY_DAY_COUNT = 730;
// Ana has every sample contact. The other accounts have one in this many, to keep seeding short.
const SAMPLING_INTERVAL = 5;

const MEMBER_ENTRIES = [
  ["tomas", "meeting", 213, "Coffee. Hiring two designers."],
  ["tomas", "role_change", 57, "Product Lead, Harbourline → VP Product, Northbeam"],
  ["tomas", "call", 1, "Wants an intro to our data team before the March pilot."],
  ["ivy", "email", 118, "Sent our research on onboarding."],
  ["ivy", "meeting", 74, "Looking for a design partner."],
  ["ivy", "message", 5, "Her beta opens next month."],
  ["omar", "email", 3, "Sent the deck he asked for."],
] as const;

interface SampleConnection {
  name: string;
  source: ContactSource;
  daysAgo: number;
  place?: string;
}

function listConnections(random: Random): SampleConnection[] {
  const gatherings = SAMPLE_GATHERINGS.flatMap((gathering) =>
    Array.from({ length: gathering.personCount }, () => gathering),
  );
  return SAMPLE_NAMES.map((name, index): SampleConnection => {
    const gathering = gatherings[index];
    if (gathering)
      return { name, source: "qr", daysAgo: gathering.daysAgo, place: gathering.place };
    if (index % 4 === 0) return { name, source: "import", daysAgo: 690 };
    return { name, source: "manual", daysAgo: 10 + random.pickInteger(HISTORY_DAY_COUNT / 2) };
  });
}

async function seedContact(
  { api }: ApiMember,
  { daysAgo, ...connection }: SampleConnection,
  random: Random,
): Promise<void> {
  const company = random.pickItem(SAMPLE_COMPANIES);
  const contact = await api.call(contactRoutes.createContact, {
    ...connection,
    id: createId(),
    title: random.pickItem(SAMPLE_TITLES),
    company,
    email: foldText(`${connection.name.split(" ")[0]}@${company.replace(" ", "")}.example`),
    phone: `+44 7700 900${200 + SAMPLE_NAMES.indexOf(connection.name)}`,
    notes: random.pickItem(SAMPLE_NOTES),
    connectedAt: getInstantDaysAgo(daysAgo, 18, random.pickInteger(60)),
  });
  const entryCount = random.pickInteger(2 + Math.min(6, Math.floor(daysAgo / 40)));
  const entries = new Set(
    Array.from({ length: entryCount }, () => random.pickItem(SAMPLE_ENTRIES)),
  );
  for (const [kind, summary] of entries) {
    const at = getInstantDaysAgo(
      1 + random.pickInteger(daysAgo - 1),
      9 + random.pickInteger(9),
      5 * random.pickInteger(12),
    );
    await api.call(timelineRoutes.createEntry, {
      id: createId(),
      contactId: contact.id,
      kind,
      at,
      summary,
    });
  }
}

async function seedMemberEntries(members: SeedMembers): Promise<void> {
  const { api } = members.ana;
  const { items: contacts } = await api.call(contactRoutes.listContacts, {});
  for (const [name, kind, daysAgo, summary] of MEMBER_ENTRIES) {
    const contact = contacts.find(({ linkedUserId }) => linkedUserId === members[name].id);
    if (!contact) throw new Error(`seedConnections made no contact of "ana" for "${name}"`);
    const at = getInstantDaysAgo(daysAgo, 17, 30);
    await api.call(timelineRoutes.createEntry, {
      id: createId(),
      contactId: contact.id,
      kind,
      at,
      summary,
    });
  }
}

export const seedHistory: SeedStep = async (members) => {
  await seedMemberEntries(members);
  await Promise.all(
    Object.values(members).map(async (member, memberIndex) => {
      const random = createRandom(memberIndex + 1);
      const connections = listConnections(random).filter(
        (_connection, index) =>
          member === members.ana || (index + memberIndex) % SAMPLING_INTERVAL === 0,
      );
      for (const connection of connections) await seedContact(member, connection, random);
    }),
  );
};
