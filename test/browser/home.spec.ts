import { postDetailsForm } from "../../dev/details-form";
import { getControl, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { buildPeriod, createTestEvent, issueToNewContact } from "../support/event-actions";

test("Home shows two notices, today's event first, and the rest on request", async ({
  openApp,
  server,
}) => {
  const member = await server.createMember();
  for (const name of ["Ben", "Ivy", "Omar", "Priya"]) {
    await postDetailsForm(server.url, member.user.shareToken, {
      name,
      email: `${name}@example.com`,
    });
  }
  await createTestEvent(member, buildPeriod(-1));
  const page = await openApp(member);
  await expect(getControl(page, /Your event/)).toBeVisible();
  await expect(getControl(page, /Sent their details/)).toHaveCount(1);

  await tap(page, "Show 3 more");

  await expect(getControl(page, /Sent their details/)).toHaveCount(4);
});

test("a ticket for a later day shows on Home until it is opened", async ({ openApp, server }) => {
  const [organizer, guest] = [await server.createMember(), await server.createMember()];
  const page = await openApp(guest);
  await issueToNewContact(organizer, await createTestEvent(organizer), { linkedUserId: guest.id });

  await tap(page, /New ticket/);
  await expect(getControl(page, "Ticket QR code", "img")).toBeVisible();
  await tap(page, "Back");

  await getControl(page, "My QR").waitFor();
  await expect(getControl(page, /New ticket/)).toBeHidden();
});
