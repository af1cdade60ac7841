import { DomainError } from "@kithline/domain/errors";

const NO_RESPONSE_STATUS = 0;
const PROXY_ERROR_CODE = "unexpected";
const UNEXPECTED_ERROR_MESSAGE = "Something went wrong. Please try again.";

export function createOfflineError(): DomainError {
  return new DomainError(
    NO_RESPONSE_STATUS,
    "offline",
    "This needs a connection. Check your signal and try again.",
  );
}

/** `body` is our `{code, message}`, unless a proxy answered in the server's place. */
export function createResponseError(status: number, body: unknown): DomainError {
  const { code, message } = Object(body) as { code?: string; message?: string };
  if (code && message) return new DomainError(status, code, message);
  if (status === 413) return new DomainError(status, "too_large", "That is too large to send.");
  return new DomainError(status, PROXY_ERROR_CODE, UNEXPECTED_ERROR_MESSAGE);
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof DomainError && error.status === NO_RESPONSE_STATUS;
}

/** A refusal is final. Every other failure is worth retrying. */
export function isRefusal(error: unknown): error is DomainError {
  // A proxy can answer 404 while no server is up, which says nothing about the write.
  if (!(error instanceof DomainError) || error.code === PROXY_ERROR_CODE) return false;
  return error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof DomainError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
