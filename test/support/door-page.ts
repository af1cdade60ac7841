import type { Page } from "@playwright/test";
import { getText, tap } from "./app-actions";

export async function openEvent(page: Page, { title }: { title: string }) {
  await tap(page, "Events", "tab");
  await getText(page, title).click();
}

export function getVerdict(page: Page, text: RegExp) {
  return page.getByRole("status").filter({ hasText: text });
}
