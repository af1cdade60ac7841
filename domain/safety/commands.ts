import { createNotFoundError, createValidationError } from "../errors";
import { deriveId } from "../ids";
import { defineCommand } from "../sync/command";
import { blockedMemberCollection } from "./blocked-member";
import { safetyRoutes } from "./routes";

export const blockMember = defineCommand({
  name: "blockMember",
  route: safetyRoutes.blockMember,
  async apply(records, { memberId, name }) {
    const { ownerId, now } = records;
    if (memberId === ownerId) throw createValidationError("You can't block yourself.");
    const id = deriveId(ownerId, `block/${memberId}`);
    if (await records.get(blockedMemberCollection, id)) return;
    records.put(blockedMemberCollection, { id, ownerId, memberId, name, blockedAt: now });
  },
  describe: ({ name }) => ({ title: `Blocking ${name}` }),
  getOrderingKeys: ({ memberId }) => [memberId],
});

export const unblockMember = defineCommand({
  name: "unblockMember",
  route: safetyRoutes.unblockMember,
  async apply(records, { memberId }) {
    const blocks = await records.findBy(blockedMemberCollection, "memberId", memberId);
    if (blocks.length === 0) throw createNotFoundError(blockedMemberCollection.label);
    for (const block of blocks) records.remove(blockedMemberCollection, block);
  },
  describe: () => ({ title: "Unblocking a member" }),
  getOrderingKeys: ({ memberId }) => [memberId],
});

export const createReport = defineCommand({
  name: "createReport",
  route: safetyRoutes.createReport,
  // A report is kept on the server only.
  apply: () => Promise.resolve(),
  describe: ({ targetType, details }) => ({
    title: `Report of a ${targetType}`,
    typedValues: [details],
  }),
  getDefaultIdempotencyKey: ({ id }) => id,
});
