import { aboutModule } from "./about/module";
import { accountModule } from "./accounts/module";
import type { Route } from "./api/route";
import { chatModule } from "./chat/module";
import { circleModule } from "./circles/module";
import { contactModule } from "./contacts/module";
import { doorModule } from "./door/module";
import { eventModule } from "./events/module";
import { exchangeModule } from "./exchange/module";
import { goalModule } from "./goals/module";
import { profileModule } from "./profile/module";
import { recoveryModule } from "./recovery/module";
import { reminderModule } from "./reminders/module";
import { safetyModule } from "./safety/module";
import type { Collection } from "./sync/collection";
import type { Command } from "./sync/command";
import type { DomainModule } from "./sync/module";
import type { RecordTransaction } from "./sync/record-transaction";
import { syncRoutes } from "./sync/routes";
import { timelineModule } from "./timeline/module";
import { transferModule } from "./transfer/module";

// Triggers run in this order, and each sees the changes of those before it.
const modules: DomainModule[] = [
  { routes: syncRoutes },
  accountModule,
  profileModule,
  contactModule,
  timelineModule,
  exchangeModule,
  transferModule,
  circleModule,
  chatModule,
  safetyModule,
  eventModule,
  doorModule,
  reminderModule,
  goalModule,
  aboutModule,
  recoveryModule,
];

const triggers = modules.flatMap((module) => module.triggers ?? []);

export const allRoutes: Route[] = modules.flatMap((module) => Object.values(module.routes ?? {}));
export const allCollections: Collection[] = modules.flatMap((module) => module.collections ?? []);
export const allCommands: Command[] = modules.flatMap((module) => module.commands ?? []);

const commandsByName = new Map(allCommands.map((command) => [command.name, command]));

export function getCommand(name: string): Command {
  const command = commandsByName.get(name);
  if (!command) throw new Error(`No domain module declares the command "${name}"`);
  return command;
}

export async function runTriggers(records: RecordTransaction): Promise<void> {
  for (const trigger of triggers) await trigger(records);
}
