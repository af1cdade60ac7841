import { MEDIA_UPLOAD_PATH } from "@kithline/domain/media/media";
import { idSchema } from "@kithline/domain/validation";
import type { MemberContext } from "../../context";
import { computeSignature, isSignatureValid } from "../../security/signatures";

type Viewer = Pick<MemberContext, "config" | "userId">;

const MEDIA_ID_PATTERN = new RegExp(`${MEDIA_UPLOAD_PATH}/([^/?]+)`);

/** Players cannot send headers, so the URL itself proves who is viewing which file. */
export function signMediaUrl({ config, userId }: Viewer, mediaId: string): string {
  const signature = computeSignature(config, ["media", mediaId, userId]);
  return `${config.PUBLIC_URL}${MEDIA_UPLOAD_PATH}/${mediaId}?viewer=${userId}&signature=${signature}`;
}

export function isMediaSignatureValid(
  { config, userId }: Viewer,
  mediaId: string,
  signature: string,
): boolean {
  return isSignatureValid(config, ["media", mediaId, userId], signature);
}

export function parseMediaId(mediaUrl: string | null): string | null {
  if (!mediaUrl) return null;
  return idSchema.safeParse(MEDIA_ID_PATTERN.exec(mediaUrl)?.[1]).data ?? null;
}
