import type { StoredDocument } from "@turncard/lib/schema/collection";
import { getFirestore, type Query } from "firebase-admin/firestore";
import type { z } from "zod";

/** Returns a read-only query over every collection named `collectionId`, whose documents are parsed with `schema`. */
export function openCollectionGroup<Document extends StoredDocument>(
  collectionId: string,
  schema: z.ZodType<Document>,
): Query<Document> {
  return getFirestore()
    .collectionGroup(collectionId)
    .withConverter<Document>({
      toFirestore: ({ id: _id, ...fields }: Document) => fields,
      fromFirestore: (snapshot) => schema.parse({ ...snapshot.data(), id: snapshot.id }),
    });
}
