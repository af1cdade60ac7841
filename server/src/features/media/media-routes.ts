import multipart from "@fastify/multipart";
import fastifyStatic from "@fastify/static";
import { createNotFoundError, createValidationError } from "@kithline/domain/errors";
import { LIMITS } from "@kithline/domain/limits";
import {
  assertMediaWithinLimits,
  MEDIA_UPLOAD_PATH,
  uploadedMediaSchema,
} from "@kithline/domain/media/media";
import { idParamsSchema } from "@kithline/domain/validation";
import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import * as z from "zod";
import type { ServerContext } from "../../context";
import { consumeRateLimit, type RateLimit } from "../../security/rate-limits";
import { authenticateRequest } from "../accounts/sessions";
import { findVisibleMedia } from "./media-access";
import { getMediaFileName } from "./media-files";
import { saveUpload } from "./media-upload";
import { isMediaSignatureValid } from "./media-urls";

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const UPLOADS_PER_ACCOUNT: RateLimit = {
  name: "uploads",
  maxCount: 300,
  windowSeconds: 60 * 60,
  message: "You've uploaded a lot in the last hour.",
};

const uploadSchema = {
  summary: "Upload one image or video as multipart form data",
  security: [{ session: [] }],
  response: { 200: uploadedMediaSchema },
};

const downloadSchema = {
  summary: "Download media through a signed URL",
  params: idParamsSchema,
  querystring: z.object({
    viewer: z.string().default(""),
    signature: z.string().default(""),
    size: z.enum(["full", "thumbnail"]).default("full"),
  }),
};

export async function registerMediaRoutes(
  scope: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const app = scope.withTypeProvider<ZodTypeProvider>();
  await app.register(multipart, {
    limits: { files: 1, fields: 10, fileSize: LIMITS.videoBytes + 1 },
    throwFileSizeLimit: false,
  });
  await app.register(fastifyStatic, {
    root: context.config.MEDIA_DIR,
    serve: false,
    cacheControl: false,
    contentType: false,
  });

  app.post(MEDIA_UPLOAD_PATH, { schema: uploadSchema }, async (request) => {
    const { userId } = await authenticateRequest(context, request);
    const byteCount = Number(request.headers["content-length"] ?? 0) - MULTIPART_OVERHEAD_BYTES;
    assertMediaWithinLimits({ mediaType: "video", byteCount });
    await consumeRateLimit(context, UPLOADS_PER_ACCOUNT, userId);

    const part = await request.file().catch(() => undefined);
    if (!part) throw createValidationError("Attach an image or a video.");
    return saveUpload({ ...context, userId }, part.file);
  });

  app.get(`${MEDIA_UPLOAD_PATH}/:id`, { schema: downloadSchema }, async (request, reply) => {
    const { id } = request.params;
    const { viewer: userId, signature, size } = request.query;
    const viewer = { ...context, userId };
    const media =
      isMediaSignatureValid(viewer, id, signature) && (await findVisibleMedia(viewer, id));
    if (!media) throw createNotFoundError("file");

    // "no-cache" makes a browser revalidate, so access is checked on every view.
    return reply
      .type(media.mimeType)
      .header("cache-control", "private, no-cache")
      .sendFile(getMediaFileName(id, media.mediaType === "image" ? size : "full"));
  });
}
