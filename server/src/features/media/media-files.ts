import { opendir, rm, stat } from "node:fs/promises";
import path from "node:path";
import type { Config } from "../../config";

const FILE_VARIANTS = ["upload", "full", "thumbnail"] as const;

type FileVariant = (typeof FILE_VARIANTS)[number];

export function getMediaFileName(mediaId: string, variant: FileVariant): string {
  return `${mediaId}.${variant}`;
}

export function getMediaPath(config: Config, mediaId: string, variant: FileVariant): string {
  return path.join(config.MEDIA_DIR, getMediaFileName(mediaId, variant));
}

/** A process that stops during an upload leaves a file that has no row. */
export async function deletePartialUploads(config: Config, modifiedBefore: Date): Promise<void> {
  for await (const { name } of await opendir(config.MEDIA_DIR)) {
    if (!name.endsWith(".upload")) continue;
    const uploadPath = path.join(config.MEDIA_DIR, name);
    // An upload in progress can finish between the listing and this call.
    const stats = await stat(uploadPath).catch(() => undefined);
    if (stats && stats.mtime < modifiedBefore) await rm(uploadPath, { force: true });
  }
}

export async function deleteMediaFiles(config: Config, mediaId: string): Promise<void> {
  for (const variant of FILE_VARIANTS) {
    await rm(getMediaPath(config, mediaId, variant), { force: true });
  }
}
