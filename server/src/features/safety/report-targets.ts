import type { ReportTarget } from "@kithline/domain/safety/report";
import { and, eq } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { messagesTable } from "../chat/tables";
import { buildActiveMemberCondition } from "../circles/circle-access";
import { circlePostsTable } from "../circles/tables";
import { usersTable } from "../profile/tables";
import type { ReportRow } from "./tables";

type ReportedContent = Pick<ReportRow, "reportedUserId" | "content" | "mediaId">;

/** Resolves to no row when the reporter may not see the target. A block does not prevent a report. */
export async function selectReportedContent(
  { db, userId }: MemberContext,
  { targetType, targetId }: ReportTarget,
): Promise<ReportedContent[]> {
  switch (targetType) {
    case "member": {
      const members = await db.select().from(usersTable).where(eq(usersTable.id, targetId));
      return members.map(({ id, name, sharedFields, photoMediaId }) => ({
        reportedUserId: id,
        content: name,
        mediaId: sharedFields.includes("photoUrl") ? photoMediaId : null,
      }));
    }
    case "message": {
      const { id, senderId, recipientId, text, mediaId } = messagesTable;
      return db
        .select({ reportedUserId: senderId, content: text, mediaId })
        .from(messagesTable)
        .where(and(eq(id, targetId), eq(recipientId, userId)));
    }
    case "post": {
      const { id, circleId, authorId, caption, mediaId } = circlePostsTable;
      return db
        .select({ reportedUserId: authorId, content: caption, mediaId })
        .from(circlePostsTable)
        .where(and(eq(id, targetId), buildActiveMemberCondition(circleId, userId)));
    }
  }
}
