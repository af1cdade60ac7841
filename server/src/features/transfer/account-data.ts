import type { RouteResponse } from "@kithline/domain/api/route";
import { allCollections } from "@kithline/domain/registry";
import type { transferRoutes } from "@kithline/domain/transfer/routes";
import { and, eq } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { consumeRateLimit, type RateLimit } from "../../security/rate-limits";
import { getRepository } from "../../sync/repository";
import { feedChangesTable } from "../../sync/tables";

type AccountData = RouteResponse<typeof transferRoutes.exportAccountData>;

const EXPORTS_PER_ACCOUNT: RateLimit = {
  name: "account-exports",
  maxCount: 10,
  windowSeconds: 60 * 60,
  message: "You've downloaded your data several times.",
};

/** Loads through the repository, as the change feed does, so the same access rules apply. */
async function loadCollection(context: MemberContext, name: string): Promise<unknown[]> {
  const { userId, collection, recordId } = feedChangesTable;
  const rows = await context.db
    .select({ recordId })
    .from(feedChangesTable)
    .where(and(eq(userId, context.userId), eq(collection, name)));
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.recordId);
  return [...(await getRepository(context, name).load(context, ids))];
}

export async function exportAccountData(context: MemberContext): Promise<AccountData> {
  await consumeRateLimit(context, EXPORTS_PER_ACCOUNT, context.userId);
  const data: AccountData["data"] = {};
  for (const { name } of allCollections) data[name] = await loadCollection(context, name);
  for (const feature of context.features) {
    Object.assign(data, await feature.exportUnsyncedData?.(context));
  }
  return { exportedAt: new Date().toISOString(), data };
}
