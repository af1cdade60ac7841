import { blockedMemberCollection } from "@kithline/domain/safety/blocked-member";
import { sql } from "drizzle-orm";
import type { ServerFeature } from "../../feature";
import { createOwnedRepository } from "../../sync/owned-repository";
import { blockHandler, markBlocksRemoved, unblockHandler } from "./blocks";
import { listOwnReports, mailReportJob, reportHandler } from "./reports";
import { blockedMembersTable, reportsTable } from "./tables";

export const safetyFeature: ServerFeature = {
  repositories: [createOwnedRepository(blockedMemberCollection, blockedMembersTable)],
  handlers: [blockHandler, unblockHandler, reportHandler],
  jobs: [mailReportJob],
  // A report keeps its file for review, and gives no member access to it.
  mediaUses: [{ mediaIdColumn: reportsTable.mediaId, buildViewerCondition: () => sql`false` }],
  beforeAccountDeletion: markBlocksRemoved,
  exportUnsyncedData: async (context) => ({ reports: await listOwnReports(context) }),
};
