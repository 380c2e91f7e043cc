export type CardReadErrorCode = "not-a-scorecard" | "corrupt" | "too-large";

/** The photo itself cannot be read, so a retry with the same photo fails in the same way. */
export class CardReadError extends Error {
  override readonly name = "CardReadError";
  readonly code: CardReadErrorCode;

  constructor(code: CardReadErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
