import { randomBytes } from "node:crypto";
import { aboutRoutes } from "@kithline/domain/about/routes";
import { accountRoutes, type Session } from "@kithline/domain/accounts/routes";
import { type ParsedInput, parseRouteInput, type Route } from "@kithline/domain/api/route";
import { generateCode } from "@kithline/domain/codes/codes";
import {
  createCodeExpiredError,
  createValidationError,
  DomainError,
} from "@kithline/domain/errors";
import { saveScan } from "@kithline/domain/exchange/commands";
import { createId } from "@kithline/domain/ids";
import { buildCard, SHAREABLE_FIELDS } from "@kithline/domain/profile/card";
import { profileRoutes } from "@kithline/domain/profile/routes";
import { type User, userCollection } from "@kithline/domain/profile/user";
import { allCommands, runTriggers } from "@kithline/domain/registry";
import type { Collection, SyncedRecord } from "@kithline/domain/sync/collection";
import type { Command } from "@kithline/domain/sync/command";
import { RecordTransaction } from "@kithline/domain/sync/record-transaction";
import { syncRoutes } from "@kithline/domain/sync/routes";
import type { ApiTransport } from "core/services/data-services";
import {
  commitTransaction,
  createRecordSource,
  getTable,
  type RecordTables,
  updateTable,
} from "store/records/record-tables";

function buildUser(fields: Partial<User> = {}): User {
  const signInEmail = fields.signInEmail ?? `${createId()}@example.com`;
  return {
    id: createId(),
    authId: signInEmail,
    signInEmail,
    name: "",
    title: null,
    company: null,
    phone: null,
    email: null,
    bio: null,
    photoUrl: null,
    socialLinks: [],
    shareToken: generateCode("profile", randomBytes),
    sharedFields: [...SHAREABLE_FIELDS],
    discoverable: true,
    themePref: "system",
    region: null,
    timeZone: "UTC",
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** Serves the route table from memory with the domain's own rules. A session token is a user id. */
export function createMemoryServer() {
  const tablesByUserId = new Map<string, RecordTables>();
  const signInCodes = new Map<string, string>();
  const handlers = new Map<Route, (input: never, userId: string) => unknown>();
  let lastRequest: Promise<unknown> = Promise.resolve();

  const getTables = (userId: string) => tablesByUserId.get(userId) ?? {};
  const listRecords = <Item extends SyncedRecord>(userId: string, collection: Collection<Item>) =>
    getTable(getTables(userId), collection).list();
  const listUsers = () =>
    [...tablesByUserId.keys()].flatMap((userId) => listRecords(userId, userCollection));

  function putRecords<Item extends SyncedRecord>(
    userId: string,
    collection: Collection<Item>,
    records: Item[],
  ) {
    tablesByUserId.set(userId, updateTable(getTables(userId), collection, records));
  }

  function saveMember(fields: Partial<User>): Session {
    const user = buildUser(fields);
    putRecords(user.id, userCollection, [user]);
    return { token: user.id, user };
  }

  function getCard(shareToken: string) {
    const member = listUsers().find((user) => user.shareToken === shareToken);
    if (!member) throw createCodeExpiredError();
    return buildCard(member, "full");
  }

  async function applyCommand(command: Command, input: object, userId: string, context?: unknown) {
    const records = new RecordTransaction(
      createRecordSource(getTables(userId)),
      userId,
      new Date().toISOString(),
    );
    await command.apply(records, input, context);
    await runTriggers(records);
    tablesByUserId.set(userId, commitTransaction(getTables(userId), records));
  }

  /** Adds or replaces the handler of a route. */
  function setHandler<R extends Route>(
    route: R,
    handler: (input: ParsedInput<R>, userId: string) => unknown,
  ) {
    handlers.set(route, handler);
  }

  for (const command of allCommands)
    setHandler(command.route, (input, userId) => applyCommand(command, input, userId));
  setHandler(saveScan.route, (scan, userId) =>
    applyCommand(saveScan, scan, userId, getCard(scan.shareToken)),
  );
  setHandler(aboutRoutes.getAbout, () => ({ supportEmail: "support@kithline.example" }));
  setHandler(profileRoutes.getCard, ({ shareToken }) => getCard(shareToken));
  setHandler(profileRoutes.refreshShareToken, (_input, userId) => {
    const [user] = listRecords(userId, userCollection);
    return saveMember({ ...user, shareToken: generateCode("profile", randomBytes) }).user;
  });
  setHandler(accountRoutes.requestSignInCode, ({ email }) => {
    signInCodes.set(email, String(100_000 + (randomBytes(4).readUInt32BE() % 900_000)));
  });
  setHandler(accountRoutes.signInWithEmail, ({ email, code }) => {
    if (signInCodes.get(email) !== code) throw createValidationError("That code isn't right.");
    return saveMember(
      listUsers().find((user) => user.signInEmail === email) ?? { signInEmail: email },
    );
  });
  setHandler(accountRoutes.signInWithApple, ({ name }) => saveMember({ suggestedName: name }));
  setHandler(accountRoutes.signOut, () => undefined);
  setHandler(accountRoutes.deleteAccount, (_input, userId) => void tablesByUserId.delete(userId));
  setHandler(syncRoutes.pullChanges, (_input, userId) => ({
    changes: Object.entries(getTables(userId)).map(([collection, table]) => ({
      collection,
      records: table.list(),
      removedIds: [],
    })),
    cursor: "1.1",
    hasMore: false,
    isReset: true,
  }));

  const transport: ApiTransport = {
    async sendRequest({ route, input, token }) {
      const handler = handlers.get(route);
      if (!handler)
        throw new Error(`The memory server has no handler for ${route.method} ${route.path}`);
      if (!route.isPublic && !tablesByUserId.has(token ?? "")) return { status: 401, data: {} };
      try {
        // Requests run one at a time, as the real server's write lock makes them.
        const runHandler = () => handler(parseRouteInput(route, input) as never, token ?? "");
        lastRequest = lastRequest.then(runHandler, runHandler);
        return { status: 200, data: await lastRequest };
      } catch (error) {
        if (!(error instanceof DomainError)) throw error;
        return { status: error.status, data: { code: error.code, message: error.message } };
      }
    },
    sendUpload: async () => ({
      status: 200,
      data: { url: `https://kithline.example/media/${createId()}`, mediaType: "image" },
    }),
  };

  return { transport, signInCodes, saveMember, putRecords, listRecords, applyCommand, setHandler };
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;
