import { syncRoutes } from "@kithline/domain/sync/routes";
import { eq } from "drizzle-orm";
import type { ServerFeature } from "../feature";
import { handleRoute } from "../http/route-handler";
import { readSyncPage } from "./feed-reader";
import { feedChangesTable, feedVersionsTable } from "./tables";

export const syncFeature: ServerFeature = {
  handlers: [
    handleRoute(syncRoutes.pullChanges, (request) => readSyncPage(request, request.input.cursor)),
  ],
  async beforeAccountDeletion({ db }, userId) {
    // Deleting the counter first waits for writers that are appending to this feed.
    await db.delete(feedVersionsTable).where(eq(feedVersionsTable.userId, userId));
    await db.delete(feedChangesTable).where(eq(feedChangesTable.userId, userId));
  },
};
