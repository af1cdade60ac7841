import type { Page } from "@playwright/test";
import { getControl, tap } from "./app-actions";

export async function swipeRow(page: Page, name: RegExp) {
  const row = getControl(page, name);
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 160, y + height / 2, { steps: 8 });
  await getControl(page, "Snooze").waitFor();
  await page.mouse.up();
}

export async function openContactMenu(page: Page, name: RegExp) {
  await tap(page, "Contacts", "tab");
  await tap(page, name);
  await tap(page, "More");
}
