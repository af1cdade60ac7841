import * as z from "zod";
import { DomainError } from "../errors";
import { formatMegabytes, LIMITS } from "../limits";

export const MEDIA_UPLOAD_PATH = "/media";
export const MEDIA_TYPES = ["image", "video"] as const;

export const uploadedMediaSchema = z.object({ url: z.string(), mediaType: z.enum(MEDIA_TYPES) });

export type UploadedMedia = z.output<typeof uploadedMediaSchema>;
export type MediaType = UploadedMedia["mediaType"];

export interface MediaMeasurements {
  mediaType: MediaType;
  byteCount: number;
  durationSeconds?: number;
}

export function assertMediaWithinLimits(media: MediaMeasurements): void {
  const [label, maxBytes] =
    media.mediaType === "image" ? ["Images", LIMITS.imageBytes] : ["Videos", LIMITS.videoBytes];
  if (media.byteCount > maxBytes) {
    throw new DomainError(
      413,
      "too_large",
      `${label} can be at most ${formatMegabytes(maxBytes)}.`,
    );
  }
  // A camera that stops at the limit overshoots by a few frames.
  if (Math.round(media.durationSeconds ?? 0) > LIMITS.videoSeconds) {
    throw new DomainError(413, "too_long", `Videos can be at most ${LIMITS.videoSeconds} seconds.`);
  }
}

/** Tells the server's address for a file from that of a local file that awaits its upload. */
export function isUploadedMediaUrl(url: string): boolean {
  return url.includes("signature=");
}

/** Returns the address of an uploaded image's small version. Other addresses are unchanged. */
export function getThumbnailUrl(url: string): string {
  return isUploadedMediaUrl(url) ? `${url}&size=thumbnail` : url;
}
