import { type DeviceToken, deviceTokenSchema } from "@turncard/lib/schema/alerts";
import { chunk, uniqBy } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";
import { MAX_QUERY_VALUE_COUNT, readDocuments } from "../database/documents";

export async function readDeviceTokens(userIds: readonly string[]): Promise<DeviceToken[]> {
  const documents = await Promise.all(
    chunk(userIds, MAX_QUERY_VALUE_COUNT).map((ownerIds) =>
      readDocuments(getFirestore().collectionGroup("pushTokens").where("ownerId", "in", ownerIds)),
    ),
  );
  return uniqBy(deviceTokenSchema.array().parse(documents.flat()), ({ token }) => token);
}
