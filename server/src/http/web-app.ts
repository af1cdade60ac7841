import { existsSync } from "node:fs";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { WEB_APP_DIRECTORY } from "../paths";

export const WEB_APP_PATH = "/app";
export const hasWebApp = existsSync(WEB_APP_DIRECTORY);

/** Serves the web build when there is one. The API works without it. */
export async function registerWebApp(app: FastifyInstance): Promise<void> {
  if (!hasWebApp) return;
  app.get("/", { schema: { hide: true } }, (_request, reply) => reply.redirect(WEB_APP_PATH));

  await app.register(
    async (scope) => {
      // Bundles and assets have content hashes in their names.
      await scope.register(fastifyStatic, {
        root: WEB_APP_DIRECTORY,
        wildcard: false,
        index: false,
        globIgnore: ["index.html"],
        immutable: true,
        maxAge: "365d",
      });
      scope.setNotFoundHandler((_request, reply) =>
        reply.sendFile("index.html", { immutable: false, maxAge: 0 }),
      );
    },
    { prefix: WEB_APP_PATH },
  );
}
