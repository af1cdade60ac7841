import { circleRoutes } from "@kithline/domain/circles/routes";
import { createId } from "@kithline/domain/ids";
import type { Page } from "@playwright/test";
import type { ApiMember } from "../../dev/api-member";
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

export async function createFoundersCircle(owner: ApiMember, members: ApiMember[]) {
  const id = createId();
  await owner.api.call(circleRoutes.createCircle, { id, name: "Founders", visibility: "public" });
  for (const { api } of members) await api.call(circleRoutes.joinCircle, { id });
  return id;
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
