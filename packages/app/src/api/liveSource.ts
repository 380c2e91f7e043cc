import { RequestError } from "@turncard/lib/errors/RequestError";
import type { CollectionDefinition, StoredDocument } from "@turncard/lib/schema/collection";
import {
  collection,
  type DocumentSnapshot,
  doc,
  limit,
  onSnapshot,
  orderBy,
  type QueryConstraint,
  query,
  type WhereFilterOp,
  where,
} from "firebase/firestore";
import { z } from "zod";
import type { FirebaseClient } from "./firebaseClient";

export interface LiveObserver<Value> {
  /** Called with server state only: an offline snapshot can be empty or partial. */
  onValue(value: Value): void;
  onDisconnect(): void;
  onError(error: unknown): void;
}

/** A description of a Firestore listener. Sources with an equal `key` share one listener and one saved value. */
export interface LiveSource<Value> {
  key: string;
  schema: z.ZodType<Value>;
  subscribe(client: FirebaseClient, observer: LiveObserver<Value>): () => void;
}

interface QueryOptions<Document> {
  filters?: readonly [field: keyof Document & string, operator: WhereFilterOp, value: unknown][];
  order?: [field: keyof Document & string, direction: "asc" | "desc"];
  maxCount?: number;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function parseSnapshot<Document>(schema: z.ZodType<Document>, snapshot: DocumentSnapshot): Document {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

/** Listens to a document that may not exist; the value is then null. */
export function createOptionalDocumentSource<Document extends StoredDocument>(
  { path, schema }: CollectionDefinition<Document>,
  id: string,
): LiveSource<Document | null> {
  return {
    key: `${path}/${id}?`,
    schema: schema.nullable(),
    subscribe: ({ firestore }, { onValue, onDisconnect, onError }) =>
      onSnapshot(doc(firestore, path, id), LISTEN_OPTIONS, {
        next(snapshot) {
          if (snapshot.metadata.fromCache) return onDisconnect();
          try {
            onValue(snapshot.exists() ? parseSnapshot(schema, snapshot) : null);
          } catch (error) {
            onError(error);
          }
        },
        error: onError,
      }),
  };
}

/** Listens to a document whose absence is a "notFound" error. */
export function createDocumentSource<Document extends StoredDocument>(
  definition: CollectionDefinition<Document>,
  id: string,
): LiveSource<Document> {
  const key = `${definition.path}/${id}`;
  return {
    key,
    schema: definition.schema,
    subscribe: (client, observer) =>
      createOptionalDocumentSource(definition, id).subscribe(client, {
        ...observer,
        onValue(document) {
          if (document) observer.onValue(document);
          else observer.onError(new RequestError("notFound", `document ${key} does not exist`));
        },
      }),
  };
}

function buildConstraints<Document>({ filters = [], order, maxCount }: QueryOptions<Document>): QueryConstraint[] {
  return [
    ...filters.map((filter) => where(...filter)),
    ...(order ? [orderBy(...order)] : []),
    ...(maxCount ? [limit(maxCount)] : []),
  ];
}

/** Listens to a query. Only changed documents are parsed again, so the others keep their identity. */
export function createQuerySource<Document extends StoredDocument>(
  { path, schema }: CollectionDefinition<Document>,
  options: QueryOptions<Document> = {},
): LiveSource<Document[]> {
  return {
    key: `${path}?${JSON.stringify(options)}`,
    schema: z.array(schema),
    subscribe({ firestore }, { onValue, onDisconnect, onError }) {
      const documents: Document[] = [];
      return onSnapshot(query(collection(firestore, path), ...buildConstraints(options)), LISTEN_OPTIONS, {
        next(snapshot) {
          try {
            for (const { type, oldIndex, newIndex, doc: changedDocument } of snapshot.docChanges()) {
              if (type !== "added") documents.splice(oldIndex, 1);
              if (type !== "removed") documents.splice(newIndex, 0, parseSnapshot(schema, changedDocument));
            }
          } catch (error) {
            return onError(error);
          }
          if (snapshot.metadata.fromCache) onDisconnect();
          else onValue([...documents]);
        },
        error: onError,
      });
    },
  };
}
