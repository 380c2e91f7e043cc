import type { CallableDefinition } from "@turncard/lib/callables/defineCallable";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { z } from "zod";
import type { FunctionServices } from "../services";

export interface CallContext {
  userId: string;
  services: FunctionServices;
}

export interface CallableImplementation {
  name: string;
  handleRequest(data: unknown, context: CallContext): Promise<unknown>;
}

export function parseRequest<Schema extends z.ZodType>(schema: Schema, data: unknown): z.output<Schema> {
  const result = schema.safeParse(data);
  if (!result.success) throw new RequestError("invalidRequest", z.prettifyError(result.error));
  return result.data;
}

/** Binds `handler` to a signed-in callable's contract. Fields outside the response schema are never returned. */
export function implementCallable<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
  { name, requestSchema, responseSchema }: CallableDefinition<RequestSchema, ResponseSchema>,
  handler: (request: z.output<RequestSchema>, context: CallContext) => Promise<z.input<ResponseSchema>>,
): CallableImplementation {
  return {
    name,
    handleRequest: async (data, context) =>
      responseSchema.parse(await handler(parseRequest(requestSchema, data), context)),
  };
}
