import type { ErrorCode } from "./errorMessages";

/** An expected failure. `message` is for programmers; `code` selects the text that users see. */
export class RequestError extends Error {
  override readonly name = "RequestError";
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
