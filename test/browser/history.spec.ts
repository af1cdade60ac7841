import { DateTime } from "luxon";
import { getInstantDaysAgo } from "../../dev/seed/seed-step";
import { getControl, getField, getText, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { listInteractions, saveContact, saveEntry } from "../support/timeline-records";

test("a folded row leads to its place, where one form logs for everyone", async ({
  openApp,
  server,
}) => {
  const ana = await server.createMember();
  for (const [name, daysAgo] of Object.entries({ Ben: 3, Ivy: 3, Omar: 4 })) {
    await saveContact(ana, {
      name,
      place: "R&D / 100% Summit",
      connectedAt: getInstantDaysAgo(daysAgo),
    });
  }
  const page = await openApp(ana);
  await tap(page, "History");

  await tap(page, /^Met 2 people at R&D/);
  await tap(page, /See everyone/);
  await expect(getText(page, "3 people over 2 days")).toBeVisible();
  await page.reload();
  await tap(page, "Follow up with 3 people");
  await tap(page, /^Log interaction/);
  await tap(page, "Email");

  await expect.poll(() => listInteractions(ana)).toHaveLength(3);
});

test("a conversation from a year ago is found offline by month, filter and search", async ({
  openApp,
  server,
}) => {
  const ana = await server.createMember();
  const yearAgo = DateTime.utc().minus({ years: 1 }).setLocale("en-GB");
  const zoe = await saveContact(ana, {
    name: "Zoë Dubois",
    place: "Design Week",
    connectedAt: yearAgo.toISO(),
  });
  await saveEntry(ana, zoe, { at: yearAgo.toISO(), summary: "Mentioned a pilot." });
  await saveContact(ana, { source: "import" });
  const page = await openApp(ana);
  await expect(getText(page, "A year ago you met Zoë")).toBeVisible();
  await setNetworkMode(page, "offline");
  await tap(page, "History");
  const rows = getControl(page, /^(Met|Added|Call with) /);

  await tap(page, "Previous year");
  await tap(page, `${yearAgo.toFormat("LLLL yyyy")}, 1 new connection`);
  await expect(rows).toHaveText([/^Call with Zoë/, /^Met Zoë/]);
  await tap(page, "Back to today");

  await tap(page, "Filters");
  await tap(page, "Import", "radio");
  await tap(page, "Apply");
  await expect(rows).toHaveText([/^Added Ben Adler from an import/]);
  await tap(page, "Import", "checkbox");

  await tap(page, "Search");
  await getField(page, "Search history").pressSequentially("zoe pilot");
  await expect(rows).toHaveText([/^Call with Zoë/]);
});
