import { safetyRoutes } from "@kithline/domain/safety/routes";
import { findSession } from "@kithline/server/features/accounts/sessions";
import { getCardByShareToken } from "@kithline/server/features/profile/cards";
import { expect, test } from "vitest";
import { startSharedServer } from "../support/shared-server";

const { context, createMember } = await startSharedServer();

test("simultaneous session look-ups each find their own member", async () => {
  const [ana, ben] = [await createMember(), await createMember()];

  const identities = await Promise.all(
    [ben.token, "unknown", ana.token, ben.token].map((token) => findSession(context, token)),
  );

  expect(identities.map((identity) => identity?.userId)).toEqual([
    ben.id,
    undefined,
    ana.id,
    ben.id,
  ]);
});

test("simultaneous look-ups of one card refuse only the blocked viewer", async () => {
  const [owner, blocked, allowed] = [
    await createMember(),
    await createMember(),
    await createMember(),
  ];
  await owner.api.call(safetyRoutes.blockMember, {
    memberId: blocked.id,
    name: "Ben",
  });

  const results = await Promise.allSettled(
    [blocked, allowed].map(({ id }) =>
      getCardByShareToken({ ...context, userId: id }, owner.user.shareToken),
    ),
  );

  expect(results).toMatchObject([{ reason: { status: 410 } }, { value: { id: owner.id } }]);
});
