import { rm } from "node:fs/promises";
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

export async function deleteMediaFiles(config: Config, mediaId: string): Promise<void> {
  for (const variant of FILE_VARIANTS) {
    await rm(getMediaPath(config, mediaId, variant), { force: true });
  }
}
