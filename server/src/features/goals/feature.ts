import { circleCollection } from "@kithline/domain/circles/circle";
import { listRecentContactIds } from "@kithline/domain/goals/circle-contacts";
import { createGoal, deleteGoal, updateGoal } from "@kithline/domain/goals/commands";
import { goalCollection } from "@kithline/domain/goals/goal";
import { goalRoutes } from "@kithline/domain/goals/routes";
import { and, eq, isNotNull } from "drizzle-orm";
import type { ServerFeature } from "../../feature";
import { handleRoute } from "../../http/route-handler";
import { type CommandRequest, handleCommand, respondWithRecord } from "../../sync/command-handler";
import { openRecords } from "../../sync/member-records";
import { createOwnedRepository } from "../../sync/owned-repository";
import { lockCircle } from "../circles/circle-access";
import { detachLostCircle } from "../circles/detached-circles";
import { contactsTable } from "../contacts/tables";
import { excludeDeletedContacts } from "../reminders/deleted-contacts";
import { goalsTable } from "./tables";

const goalRepository = createOwnedRepository(goalCollection, goalsTable);
const respond = respondWithRecord(goalCollection);

async function executeCreateGoal(
  request: CommandRequest<typeof createGoal.route>,
): Promise<string> {
  const { db, userId, records, input } = request;
  if (input.targetType === "contact") return createGoal.apply(records, input, undefined);

  await lockCircle(request, input.targetId);
  if (input.circleName) await detachLostCircle(request, input.targetId, input.circleName);
  const circle = await records.getOrThrow(circleCollection, input.targetId);
  const { id, linkedUserId, circleIds, lastInteractionAt, deletedAt } = contactsTable;
  const contacts = await db
    .select({ id, linkedUserId, circleIds, lastInteractionAt, deletedAt })
    .from(contactsTable)
    .where(and(eq(contactsTable.ownerId, userId), isNotNull(lastInteractionAt)));
  return createGoal.apply(records, input, listRecentContactIds(contacts, circle));
}

export const goalFeature: ServerFeature = {
  repositories: [goalRepository],
  handlers: [
    handleRoute(goalRoutes.listGoals, (request) => {
      const filter = excludeDeletedContacts(goalsTable.targetId, request.userId);
      return goalRepository.listPage(request, request.input, filter);
    }),
    handleRoute(goalRoutes.getGoal, (request) =>
      openRecords(request).getOrThrow(goalCollection, request.input.id),
    ),
    handleCommand(createGoal, { execute: executeCreateGoal, respond }),
    handleCommand(updateGoal, { respond }),
    handleCommand(deleteGoal),
  ],
};
