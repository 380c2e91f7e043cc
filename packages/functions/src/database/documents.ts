import { RequestError } from "@turncard/lib/errors/RequestError";
import type { CollectionDefinition, StoredDocument } from "@turncard/lib/schema/collection";
import {
  type CollectionReference,
  type DocumentReference,
  getFirestore,
  type Query,
  type Transaction,
} from "firebase-admin/firestore";

/** Returns a typed reference whose reads are parsed with `schema` and whose writes omit `id`. */
export function openCollection<Document extends StoredDocument>({
  path,
  schema,
}: CollectionDefinition<Document>): CollectionReference<Document> {
  return getFirestore()
    .collection(path)
    .withConverter<Document>({
      toFirestore: ({ id: _id, ...fields }: Document) => fields,
      fromFirestore: (snapshot) => schema.parse({ ...snapshot.data(), id: snapshot.id }),
    });
}

export async function findDocument<Document>(
  reference: DocumentReference<Document>,
  transaction?: Transaction,
): Promise<Document | undefined> {
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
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
