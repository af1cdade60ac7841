import type { FastifyRequest } from "fastify";
import { DatabaseError } from "pg";
import { unwrapQueryError } from "../db/errors";

/** Keeps codes, tokens and users' text out of the log. */
export const logSerializers = {
  // The route pattern stands in for the URL, which can hold a share token or a media signature.
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: serializeError,
};

function serializeError(error: Error): { type: string; message: string; stack: string } {
  // Drizzle's message lists the query parameters, and PostgreSQL's can quote a value.
  const cause = unwrapQueryError(error);
  if (cause instanceof DatabaseError) {
    const message = [cause.code, cause.routine, cause.table, cause.constraint].join(" ").trim();
    return { type: "DatabaseError", message, stack: cause.stack?.replace(cause.message, "") ?? "" };
  }
  const { name, message, stack = "" } = cause instanceof Error ? cause : new Error(String(cause));
  return { type: name, message, stack };
}
