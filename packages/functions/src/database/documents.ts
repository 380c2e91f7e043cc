import { RequestError } from "@turncard/lib/errors/RequestError";
import type { CollectionDefinition, StoredDocument } from "@turncard/lib/schema/collection";
import {
  type CollectionReference,
  type DocumentReference,
  type FirestoreDataConverter,
  getFirestore,
  type Query,
  type Transaction,
} from "firebase-admin/firestore";
import type { z } from "zod";

/** The most values that Firestore accepts in an `in` or `array-contains-any` filter. */
export const MAX_QUERY_VALUE_COUNT = 30;

/** Reads are parsed with `schema`, and writes omit `id`. */
function createConverter<Document extends StoredDocument>(
  schema: z.ZodType<Document>,
): FirestoreDataConverter<Document> {
  return {
    toFirestore: ({ id: _id, ...fields }: Document) => fields,
    fromFirestore: (snapshot) => schema.parse({ ...snapshot.data(), id: snapshot.id }),
  };
}

export function openCollection<Document extends StoredDocument>({
  path,
  schema,
}: CollectionDefinition<Document>): CollectionReference<Document> {
  return getFirestore().collection(path).withConverter(createConverter(schema));
}

/** Returns a query over every collection named `collectionId`. Each filter needs an index in firestore.indexes.json. */
export function openCollectionGroup<Document extends StoredDocument>(
  collectionId: string,
  schema: z.ZodType<Document>,
): Query<Document> {
  return getFirestore().collectionGroup(collectionId).withConverter(createConverter(schema));
}

export async function findDocument<Document>(
  reference: DocumentReference<Document>,
  transaction?: Transaction,
): Promise<Document | undefined> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
}

/** Returns the document of each of `references`, in order, from one request. */
export async function findDocuments<Document>(
  references: readonly DocumentReference<Document>[],
  transaction: Transaction,
): Promise<(Document | undefined)[]> {
  if (references.length === 0) return [];
  return (await transaction.getAll(...references)).map((snapshot) => snapshot.data());
}

/** Like `findDocument`, but refuses the request when the document does not exist. */
export async function readDocument<Document>(
  reference: DocumentReference<Document>,
  transaction?: Transaction,
): Promise<Document> {
  const document = await findDocument(reference, transaction);
  if (!document) throw new RequestError("notFound", `document ${reference.path} does not exist`);
  return document;
}

export async function readDocuments<Document>(query: Query<Document>, transaction?: Transaction): Promise<Document[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}
