import type { Page } from "@playwright/test";
import { getControl, getField, tap } from "./app-actions";
import { createImage } from "./test-media";

export const REFUSAL_MESSAGE = "We couldn't save your profile.";

export async function openMyProfile(page: Page) {
  await tap(page, "Profile and settings");
  await tap(page, /Edit my profile/);
}

/** Starts and ends on Home. */
export async function saveBio(page: Page, bio: string) {
  await openMyProfile(page);
  await getField(page, "Bio").fill(bio);
  await tap(page, "Save");
  await getControl(page, "Home", "tab").waitFor();
}

export async function pickProfilePhoto(page: Page) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, "Add photo")]);
  const buffer = await createImage(2_400, 1_200).toBuffer();
  await chooser.setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await getControl(page, "Change photo").waitFor();
}

export async function refuseNextProfileWrite(page: Page) {
  const json = { code: "invalid_input", message: REFUSAL_MESSAGE };
  await page.route("**/me", (route) => route.fulfill({ status: 400, json }), { times: 1 });
}
