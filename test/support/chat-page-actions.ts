import type { Page } from "@playwright/test";
import { getField, getText, tap } from "./app-actions";

const LONG_PRESS_MS = 700;

export async function openChat(page: Page, name: string) {
  await tap(page, /^Chats/, "tab");
  await tap(page, new RegExp(`^${name}`));
}

export async function sendTypedMessage(page: Page, text: string) {
  await getField(page, "Message").fill(text);
  await tap(page, "Send");
}

export function longPressMessage(page: Page, text: string) {
  return getText(page, text).click({ delay: LONG_PRESS_MS });
}

export async function pickPhoto(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tap(page, "Add a photo or video"),
  ]);
  await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

export async function openBroadcast(page: Page) {
  await tap(page, /^Chats/, "tab");
  await tap(page, "Broadcast");
}

export async function addToBroadcast(page: Page, picker: "Contacts" | "Circles", names: string[]) {
  await tap(page, picker);
  for (const name of names) await tap(page, new RegExp(`^${name}`), "checkbox");
  await tap(page, "Done");
}
