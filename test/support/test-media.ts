import { profileRoutes } from "@kithline/domain/profile/routes";
import sharp from "sharp";
import type { ApiMember } from "../../dev/api-member";

export function createImage(width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background: "#175CD3" } }).jpeg();
}

export function uploadFile({ api }: Pick<ApiMember, "api">, content: Buffer) {
  return api.uploadMedia({
    body: new Blob([new Uint8Array(content)]),
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
}

/** Returns the photo's URL, signed for `member`. */
export async function uploadProfilePhoto(member: Pick<ApiMember, "api">) {
  const { url } = await uploadFile(member, await createImage().toBuffer());
  await member.api.call(profileRoutes.updateProfile, { photoUrl: url });
  return url;
}
