import type { z } from "zod";

/** A parsed document. `id` comes from the document's path and is not a stored field. */
export interface StoredDocument {
  id: string;
}

/** A Firestore collection's path and document schema, shared by the app and the functions. */
export interface CollectionDefinition<Document extends StoredDocument> {
  path: string;
  schema: z.ZodType<Document>;
}
