import type { z } from "zod";

/** The deployed function that serves every callable that is not standalone. */
export const API_FUNCTION_NAME = "api";

/** One server operation's contract, shared by the app and the functions. */
export interface CallableDefinition<
  RequestSchema extends z.ZodType = z.ZodType,
  ResponseSchema extends z.ZodType = z.ZodType,
> {
  name: string;
  requestSchema: RequestSchema;
  responseSchema: ResponseSchema;
  /**
   * True when it is deployed as its own function, named `name`. Otherwise it is served by `API_FUNCTION_NAME`, so that
   * a rare action reuses a warm instance.
   */
  isStandalone?: boolean;
  /** The app's request timeout, when the default is too short. */
  timeoutMs?: number;
}

export type CallableRequest<Definition extends CallableDefinition> = z.input<Definition["requestSchema"]>;
export type CallableResponse<Definition extends CallableDefinition> = z.output<Definition["responseSchema"]>;

export function defineCallable<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
  definition: CallableDefinition<RequestSchema, ResponseSchema>,
): CallableDefinition<RequestSchema, ResponseSchema> {
  return definition;
}
