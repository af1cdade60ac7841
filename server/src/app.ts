import { constants as zlibConstants } from "node:zlib";
import compress from "@fastify/compress";
import swagger from "@fastify/swagger";
import { SERVER_TIME_HEADER } from "@kithline/domain/api/headers";
import { LIMITS } from "@kithline/domain/limits";
import Fastify, { type FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { Config } from "./config";
import type { ServerContext } from "./context";
import { sendErrorResponse } from "./http/error-responses";
import { logSerializers } from "./http/log-serializers";
import { RequestLogController } from "./http/request-log";
import { registerRouteHandler } from "./http/route-handler";
import { compileSerializer, compileValidator } from "./http/schema-compilers";
import { registerSecurityHeaders } from "./http/security-headers";
import { registerWebApp } from "./http/web-app";

const COMPRESSION_CHUNK_BYTES = 64 * 1_024;

export function createApp(config: Config): FastifyInstance {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL, serializers: logSerializers },
    logController: new RequestLogController(),
    bodyLimit: LIMITS.jsonBodyBytes,
    trustProxy: config.TRUST_PROXY,
    frameworkErrors: sendErrorResponse,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ code: "not_found", message: "We couldn't find that address." }),
  );
  app.addHook("onSend", (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, Date.now());
    done();
  });
  return app;
}

export async function registerAppRoutes(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await registerSecurityHeaders(app, context.config);
  // The fastest level already shrinks a sync page several times over.
  await app.register(compress, {
    encodings: ["br", "gzip"],
    brotliOptions: {
      chunkSize: COMPRESSION_CHUNK_BYTES,
      params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 },
    },
    zlibOptions: { chunkSize: COMPRESSION_CHUNK_BYTES, level: 1 },
    threshold: 4_096,
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: {
      info: { title: "Kithline API", version: "1" },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });

  app.get("/openapi.json", () => app.swagger());
  app.get("/health", async () => {
    await context.pool.query("SELECT 1");
    return { status: "ok" };
  });

  for (const feature of context.features) {
    for (const handler of feature.handlers ?? []) registerRouteHandler(app, context, handler);
    await app.register(async (scope) => feature.registerRawRoutes?.(scope, context));
  }
  await registerWebApp(app);
}
