import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { tap } from "./app-actions";

export async function openSettingsItem(page: Page, name: RegExp) {
  await tap(page, "Profile and settings");
  await tap(page, name);
}

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap(page, "Choose a file"),
  ]);
  await chooser.setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(content) });
}

export async function tapAndReadDownload(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, buttonName)]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}
