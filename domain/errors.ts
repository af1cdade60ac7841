/** A request that breaks a product rule. `message` is shown to the user as it is. */
export class DomainError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = "DomainError";
  }
}

export function createValidationError(message: string): DomainError {
  return new DomainError(400, "invalid_input", message);
}

export function createNotFoundError(recordLabel: string): DomainError {
  return new DomainError(404, "not_found", `We couldn't find that ${recordLabel}.`);
}

export function createConflictError(code: string, message: string): DomainError {
  return new DomainError(409, code, message);
}

export const CODE_EXPIRED = "code_expired";

export function createCodeExpiredError(): DomainError {
  return new DomainError(410, CODE_EXPIRED, "Code expired");
}
