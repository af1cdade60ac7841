import { createConflictError, createValidationError, DomainError } from "@kithline/domain/errors";
import { formatMegabytes } from "@kithline/domain/limits";
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { getSqlState, SQL_STATES } from "../db/errors";

/** Maps any error to one that is safe to send, and logs those that are the server's fault. */
export function convertToDomainError(error: unknown, logger: FastifyBaseLogger): DomainError {
  if (error instanceof DomainError) return error;
  if (getSqlState(error) === SQL_STATES.foreignKeyViolation) {
    return createConflictError("deleted", "Something that this change needs has been deleted.");
  }
  logger.error({ err: error }, "request failed");
  return new DomainError(500, "internal", "Something went wrong on our side. Please try again.");
}

function convertFastifyError(error: FastifyError, request: FastifyRequest): DomainError {
  const validationMessage = error.validation?.[0]?.message;
  if (validationMessage) return createValidationError(validationMessage);

  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    const limit = formatMegabytes(request.routeOptions.bodyLimit);
    return new DomainError(413, "too_large", `A request can be at most ${limit}.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new DomainError(error.statusCode, "bad_request", "We couldn't read that request.");
  }
  return convertToDomainError(error, request.log);
}

export function sendErrorResponse(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message } = convertFastifyError(error, request);
  // A phone reads the response only after sending the whole body, so the rest of it is drained.
  // Closing the connection, as Fastify would, looks like a lost signal and is retried.
  request.raw.unpipe().resume();
  reply.removeHeader("connection");
  void reply.code(status).type("application/json").send({ code, message });
}
