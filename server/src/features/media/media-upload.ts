import { createWriteStream } from "node:fs";
import { open, rename, rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import type { MultipartFile } from "@fastify/multipart";
import { createValidationError, DomainError } from "@kithline/domain/errors";
import { createId } from "@kithline/domain/ids";
import { LIMITS } from "@kithline/domain/limits";
import {
  assertMediaWithinLimits,
  type MediaType,
  type UploadedMedia,
} from "@kithline/domain/media/media";
import { fileTypeFromFile } from "file-type";
import { ALL_FORMATS, FilePathSource, Input } from "mediabunny";
import sharp from "sharp";
import type { Config } from "../../config";
import type { MemberContext } from "../../context";
import { collectWrittenChunks } from "./chunk-collection";
import { deleteMediaFiles, getMediaPath } from "./media-files";
import { signMediaUrl } from "./media-urls";
import { eraseMp4Metadata } from "./mp4-metadata";
import { mediaTable } from "./tables";
import { eraseWebmMetadata } from "./webm-metadata";

const IMAGE_EDGE_PIXELS = { full: LIMITS.imageEdgePixels, thumbnail: 720 } as const;

const MEDIA_TYPES_BY_MIME_TYPE = new Map<string, MediaType>([
  ["image/jpeg", "image"],
  ["image/png", "image"],
  ["image/webp", "image"],
  ["image/gif", "image"],
  ["video/mp4", "video"],
  ["video/x-m4v", "video"],
  ["video/quicktime", "video"],
  ["video/webm", "video"],
]);

function createUnsupportedFileError(): DomainError {
  return new DomainError(
    415,
    "unsupported_media",
    "We can't read that file. Use a JPEG, PNG, WebP or GIF image, or an MP4, MOV or WebM video.",
  );
}

function isDiskFull(error: unknown): boolean {
  return error instanceof Error && /no space left|quota exceeded/i.test(error.message);
}

/** Re-encoding drops all metadata, including the location. */
async function saveImageVariants(config: Config, mediaId: string): Promise<void> {
  const uploadPath = getMediaPath(config, mediaId, "upload");
  for (const variant of ["full", "thumbnail"] as const) {
    const edgePixels = IMAGE_EDGE_PIXELS[variant];
    await sharp(uploadPath)
      .autoOrient()
      .resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 82 })
      .toFile(getMediaPath(config, mediaId, variant))
      .catch((error: unknown) => {
        throw isDiskFull(error) ? error : createUnsupportedFileError();
      });
  }
  await rm(uploadPath);
}

async function measureVideoSeconds(videoPath: string): Promise<number> {
  const input = new Input({ source: new FilePathSource(videoPath), formats: ALL_FORMATS });
  try {
    if (!(await input.getPrimaryVideoTrack())) throw new Error("The file has no video track");
    return await input.computeDuration();
  } catch {
    throw createUnsupportedFileError();
  } finally {
    input.dispose();
  }
}

/** It works in place, because remuxing a large video takes about as much memory as its size. */
async function eraseVideoMetadata(videoPath: string, mimeType: string): Promise<void> {
  const file = await open(videoPath, "r+");
  try {
    await (mimeType === "video/webm" ? eraseWebmMetadata(file) : eraseMp4Metadata(file));
    await file.sync();
  } catch (error) {
    throw (error as NodeJS.ErrnoException).syscall ? error : createUnsupportedFileError();
  } finally {
    await file.close();
  }
}

/** Streams `upload` to disk and checks its real content. Its declared name and type are ignored. */
async function storeUpload(
  context: MemberContext,
  mediaId: string,
  upload: MultipartFile["file"],
): Promise<MediaType> {
  const uploadPath = getMediaPath(context.config, mediaId, "upload");
  const output = createWriteStream(uploadPath, { flush: true });
  await pipeline(upload, collectWrittenChunks, output).catch((error: NodeJS.ErrnoException) => {
    // Only the disk's errors name a system call. The rest come from a truncated request body.
    throw error.syscall ? error : createValidationError("That upload was cut short. Try again.");
  });

  const { mime = "" } = (await fileTypeFromFile(uploadPath)) ?? {};
  const mediaType = MEDIA_TYPES_BY_MIME_TYPE.get(mime);
  if (!mediaType) throw createUnsupportedFileError();
  const byteCount = upload.truncated ? Infinity : output.bytesWritten;
  assertMediaWithinLimits({ mediaType, byteCount });

  if (mediaType === "image") {
    await saveImageVariants(context.config, mediaId);
  } else {
    const durationSeconds = await measureVideoSeconds(uploadPath);
    assertMediaWithinLimits({ mediaType, byteCount, durationSeconds });
    await eraseVideoMetadata(uploadPath, mime);
    await rename(uploadPath, getMediaPath(context.config, mediaId, "full"));
  }
  const mimeType = mediaType === "image" ? "image/jpeg" : mime;
  const row = { id: mediaId, ownerId: context.userId, mediaType, mimeType };
  await context.db.insert(mediaTable).values(row);
  return mediaType;
}

export async function saveUpload(
  context: MemberContext,
  upload: MultipartFile["file"],
): Promise<UploadedMedia> {
  const mediaId = createId();
  try {
    const mediaType = await storeUpload(context, mediaId, upload);
    return { url: signMediaUrl(context, mediaId), mediaType };
  } catch (error) {
    await deleteMediaFiles(context.config, mediaId);
    if (!isDiskFull(error)) throw error;
    context.logger.error({ err: error }, "MEDIA_DIR is full");
    throw new DomainError(507, "storage_full", "The server has no room for uploads right now.");
  }
}
