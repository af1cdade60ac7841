import type { Locator } from "@playwright/test";
import { getControl, getText, tap } from "../support/app-actions";
import { expect, test } from "../support/browser-fixtures";
import { setNetworkMode } from "../support/browser-network";
import { saveContact } from "../support/timeline-records";

async function measureVerticalGap(upper: Locator, lower: Locator) {
  const [upperBox, lowerBox] = await Promise.all([upper.boundingBox(), lower.boundingBox()]);
  return lowerBox!.y - (upperBox!.y + upperBox!.height);
}

test("a toast covers neither the offline bar nor an open sheet", async ({ openApp, server }) => {
  const member = await server.createMember();
  await saveContact(member);
  const page = await openApp(member);
  await tap(page, "Open Ben Adler");
  await setNetworkMode(page, "offline");
  await tap(page, "More");
  await tap(page, "Delete");
  const undoButton = getControl(page, "Undo");

  await expect
    .poll(() => measureVerticalGap(undoButton, getControl(page, "Review")))
    .toBeGreaterThan(0);
  await tap(page, "New");
  await expect.poll(() => measureVerticalGap(undoButton, getText(page, "New"))).toBeGreaterThan(0);
});
