import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import { SERVER_TIME_HEADER } from "@kithline/domain/api/headers";
import type { FastifyInstance } from "fastify";
import type { Config } from "../config";

export async function registerSecurityHeaders(app: FastifyInstance, config: Config): Promise<void> {
  const ownSources = ["'self'", config.PUBLIC_URL, "blob:", "data:"];
  // Sessions are bearer tokens, never cookies, so another origin cannot borrow one.
  await app.register(cors, {
    methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: [SERVER_TIME_HEADER],
    maxAge: 86_400,
  });
  await app.register(helmet, {
    crossOriginResourcePolicy: { policy: "cross-origin" },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web builds its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        imgSrc: ownSources,
        mediaSrc: ownSources,
        connectSrc: ownSources,
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}
