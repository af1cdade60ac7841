import { randomBytes } from "node:crypto";
import { buildPage } from "@kithline/domain/api/pagination";
import { type Circle, circleCollection } from "@kithline/domain/circles/circle";
import {
  createCircle,
  deleteCircle,
  fileContacts,
  unfileContacts,
  updateCircle,
} from "@kithline/domain/circles/commands";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { assertNotEventCircle } from "@kithline/domain/circles/rules";
import { generateCode } from "@kithline/domain/codes/codes";
import { foldText } from "@kithline/domain/text";
import { and, arrayContains, eq } from "drizzle-orm";
import type { MemberContext } from "../../context";
import { handleRoute, type RouteHandler } from "../../http/route-handler";
import { handleCommand } from "../../sync/command-handler";
import { openRecords } from "../../sync/member-records";
import { contactsTable } from "../contacts/tables";
import { removeCircleGoals } from "../goals/circle-goals";
import { lockCircle, lockOwnedCircle } from "./circle-access";
import { circleRepository, listCircleIds } from "./circle-repository";
import { deleteCircleRow, insertCircleRow, updateCircleRow } from "./circle-rows";
import { deleteDetachedCircle, detachLostCircle, updateDetachedCircle } from "./detached-circles";
import type { CircleRow } from "./tables";
import { handleWrite } from "./write-handler";

type EditableColumns = Pick<CircleRow, "name" | "description" | "visibility" | "searchText">;

function buildEditableColumns({ name, description, visibility }: Circle): EditableColumns {
  const searchText = visibility === "public" ? foldText(`${name} ${description}`) : null;
  return { name, description, visibility, searchText };
}

/** Reads the database, because the request's own records predate its SQL. */
function findStoredCircle(
  request: MemberContext & { input: { id: string } },
): Promise<Circle | undefined> {
  return openRecords(request).get(circleCollection, request.input.id);
}

async function listFiledContactIds(
  { db, userId }: MemberContext,
  circleId: string,
): Promise<string[]> {
  const { id, ownerId, circleIds } = contactsTable;
  const rows = await db
    .select({ id })
    .from(contactsTable)
    .where(and(eq(ownerId, userId), arrayContains(circleIds, [circleId])));
  return rows.map((row) => row.id);
}

export const circleHandlers: RouteHandler[] = [
  handleRoute(circleRoutes.listCircles, async (request) => {
    const circles = await circleRepository.load(
      request,
      await listCircleIds(request, request.input),
    );
    circles.sort((first, second) => (first.id < second.id ? -1 : 1));
    return buildPage(circles, request.input.limit, (circle) => circle.id);
  }),

  handleRoute(circleRoutes.getCircle, (request) =>
    openRecords(request).getOrThrow(circleCollection, request.input.id),
  ),

  handleCommand(createCircle, {
    async execute(request) {
      const { records, input, userId } = request;
      if (await records.get(circleCollection, input.id)) return;
      await createCircle.apply(records, input);
      await insertCircleRow(request, {
        ...buildEditableColumns(await records.getOrThrow(circleCollection, input.id)),
        id: input.id,
        ownerId: userId,
        inviteCode: generateCode("circle", randomBytes),
      });
    },
    respond: findStoredCircle,
  }),

  handleCommand(updateCircle, {
    async execute(request) {
      const circle = await updateCircle.apply(request.records, request.input);
      if (circle.isDetached) await updateDetachedCircle(request, circle);
      else await updateCircleRow(request, circle.id, buildEditableColumns(circle));
    },
    respond: findStoredCircle,
  }),

  handleCommand(deleteCircle, {
    async execute(request) {
      const { records, userId } = request;
      const { id } = request.input;
      const circle = await lockCircle(request, id);
      await deleteCircle.apply(records, { id });
      // For a detached copy, `circle` is the original, which belongs to someone else.
      if (circle?.ownerId === userId) await deleteCircleRow(request, circle);
      await deleteDetachedCircle(request, id, userId);

      const contactIds = await listFiledContactIds(request, id);
      await unfileContacts.apply(records, { id, contactIds });
      await removeCircleGoals(request, userId, id);
    },
  }),

  handleCommand(fileContacts, {
    async execute(request) {
      const { id, circleName } = request.input;
      // Without the lock, a concurrent removal would miss this filing and keep no private copy.
      await lockCircle(request, id);
      if (circleName) await detachLostCircle(request, id, circleName);
      await fileContacts.apply(request.records, request.input);
    },
  }),

  handleCommand(unfileContacts),

  handleWrite(circleRoutes.resetInviteCode, async (request) => {
    const { id } = request.input;
    assertNotEventCircle(await lockOwnedCircle(request, id));
    await updateCircleRow(request, id, { inviteCode: generateCode("circle", randomBytes) });
    return openRecords(request).getOrThrow(circleCollection, id);
  }),
];
