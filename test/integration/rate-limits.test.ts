import { randomBytes } from "node:crypto";
import { circleRoutes } from "@kithline/domain/circles/routes";
import { generateCode } from "@kithline/domain/codes/codes";
import { eventRoutes } from "@kithline/domain/events/routes";
import { saveScan } from "@kithline/domain/exchange/commands";
import { profileRoutes } from "@kithline/domain/profile/routes";
import {
  SEARCHES_PER_DAY,
  SEARCHES_PER_HOUR,
} from "@kithline/server/features/profile/member-search";
import { MISSES_PER_ACCOUNT } from "@kithline/server/security/code-lookup-limits";
import { consumeRateLimit } from "@kithline/server/security/rate-limits";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import type { ApiMember } from "../../dev/api-member";
import { buildScan, listContacts, scanMember } from "../support/exchange-actions";
import { startScopedDevice } from "../support/scoped-device";
import { startSharedServer } from "../support/shared-server";

const RATE_LIMITED = { status: 429, code: "rate_limited" };
const UNKNOWN_CODES = {
  profile: generateCode("profile", randomBytes),
  ticket: generateCode("ticket", randomBytes),
  circle: generateCode("circle", randomBytes),
  event: generateCode("event", randomBytes),
};

const server = await startSharedServer();
const ben = await server.createMember({ name: "Ben Adler" });

function fetchCard({ api }: ApiMember, shareToken = ben.user.shareToken) {
  return api.call(profileRoutes.getCard, { shareToken });
}

async function createMemberWithMisses(missCount: number) {
  const member = await server.createMember();
  await consumeRateLimit(server.context, MISSES_PER_ACCOUNT, member.id, missCount);
  return member;
}

describe("codes that don't work", () => {
  test.each<[string, (member: ApiMember) => Promise<unknown>]>([
    ["a card", (member) => fetchCard(member, UNKNOWN_CODES.profile)],
    ["a scan", (member) => scanMember(member, ben, { shareToken: UNKNOWN_CODES.profile })],
    [
      "an invite",
      ({ api }) => api.call(circleRoutes.getInvite, { inviteCode: UNKNOWN_CODES.circle }),
    ],
    [
      "a join by invite",
      ({ api }) => api.call(circleRoutes.joinByInvite, { inviteCode: UNKNOWN_CODES.circle }),
    ],
    ["a ticket", ({ api }) => api.call(eventRoutes.previewEvent, { code: UNKNOWN_CODES.ticket })],
    [
      "a join code",
      ({ api }) => api.call(eventRoutes.joinEvent, { joinCode: UNKNOWN_CODES.event }),
    ],
  ])("are refused from the 101st miss of %s", async (_name, sendUnknownCode) => {
    const member = await createMemberWithMisses(99);
    await expect(sendUnknownCode(member)).rejects.not.toMatchObject(RATE_LIMITED);
    await expect(sendUnknownCode(member)).rejects.toMatchObject(RATE_LIMITED);
  });

  test("past the limit, a valid code is refused for that account only", async () => {
    const member = await createMemberWithMisses(100);
    await expect(fetchCard(member, UNKNOWN_CODES.profile)).rejects.toMatchObject(RATE_LIMITED);

    await expect(fetchCard(member)).rejects.toMatchObject(RATE_LIMITED);
    expect(await fetchCard(await server.createMember())).toMatchObject({ name: "Ben Adler" });
  });

  test("a valid look-up and its scan are not counted", async () => {
    const member = await createMemberWithMisses(99);
    await fetchCard(member);
    await scanMember(member, ben);
    await expect(fetchCard(member, UNKNOWN_CODES.profile)).rejects.toMatchObject({ status: 410 });
  });

  test("a queued scan that meets the limit lands when the window ends", async () => {
    const member = await createMemberWithMisses(100);
    await expect(fetchCard(member, UNKNOWN_CODES.profile)).rejects.toMatchObject(RATE_LIMITED);
    const device = await startScopedDevice(server, member);
    const sendRequest = vi.spyOn(device.services.transport, "sendRequest");
    await device.submit(saveScan, buildScan(ben));
    await expect
      .poll(() => sendRequest)
      .toHaveResolvedWith(expect.objectContaining({ status: 429 }));

    vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + 10 * 60_000 });
    onTestFinished(() => void vi.useRealTimers());
    await device.waitUntilSynced();

    expect(await listContacts(member)).toMatchObject([{ linkedUserId: ben.id }]);
  });
});

test.each([
  [1_000, "60 minutes", SEARCHES_PER_HOUR],
  [3_000, "24 hours", SEARCHES_PER_DAY],
])("an account gets %i member searches in %s", async (maxCount, delay, limit) => {
  const { id, api } = await server.createMember();
  const searchMembers = () => api.call(profileRoutes.searchMembers, { q: "adler" });
  await consumeRateLimit(server.context, limit, id, maxCount - 1);

  expect((await searchMembers()).items).toMatchObject([{ name: "Ben Adler" }]);
  await expect(searchMembers()).rejects.toThrow(`You've searched a lot. Try again in ${delay}.`);
});
