import { usersTable } from "@kithline/server/features/profile/tables";
import type { RunningServer } from "@kithline/server/server";
import { createApiMember } from "../api-member";
import { TEST_ACCOUNTS, type TestAccountName } from "../test-accounts";
import { seedChat } from "./chat";
import { seedCircles } from "./circles";
import { seedConnections } from "./connections";
import { seedDoor } from "./door";
import { seedEvents } from "./events";
import { seedExchange } from "./exchange";
import { seedHistory } from "./history";
import { seedReminders } from "./reminders";
import type { SeedMembers, SeedStep } from "./seed-step";

const SEED_STEPS: SeedStep[] = [
  seedConnections,
  seedHistory,
  seedExchange,
  seedCircles,
  seedChat,
  seedEvents,
  seedDoor,
  seedReminders,
];

/** Seeds an empty database through the API. One that has members is left as it is. */
export async function seedOnce(server: RunningServer): Promise<void> {
  if ((await server.context.db.$count(usersTable)) > 0) return;

  const members = {} as SeedMembers;
  for (const [name, profile] of Object.entries(TEST_ACCOUNTS)) {
    members[name as TestAccountName] = await createApiMember(server, profile.email, profile);
  }
  for (const runStep of SEED_STEPS) await runStep(members, server.context);
}
