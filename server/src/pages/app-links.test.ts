import { buildWebLink } from "@kithline/domain/codes/codes";
import { expect, test } from "vitest";
import { putCircle } from "../../../dev/circle-actions";
import { createTestEvent, issueTicket } from "../../../test/support/event-actions";
import { startSharedServer } from "../../../test/support/shared-server";

const server = await startSharedServer();
const member = await server.createMember();
const event = await createTestEvent(member);

test.each([
  ["circle", "Open in Kithline", (await putCircle(member)).inviteCode],
  ["event", "Open in Kithline", event.joinCode],
  ["ticket", "Add to calendar", (await issueTicket(member, event)).code],
])("the %s page's only primary button is %s", async (_kind, expectedLabel, code) => {
  const html = await (await fetch(buildWebLink(server.url, code))).text();

  const matches = [...html.matchAll(/<a class="button primary".*?>([^<>]+)<\/a>/gs)];
  expect(matches.map(([, label]) => label)).toEqual([expectedLabel]);
});
