import { type DeviceToken, deviceTokenSchema } from "@turncard/lib/schema/alerts";
import { chunk, uniqBy } from "es-toolkit";
import { getFirestore } from "firebase-admin/firestore";
import { readDocuments } from "../database/documents";

const MAX_IN_FILTER_VALUES = 30;

export async function readDeviceTokens(userIds: readonly string[]): Promise<DeviceToken[]> {
  const documents = await Promise.all(
    chunk(userIds, MAX_IN_FILTER_VALUES).map((ownerIds) =>
      readDocuments(getFirestore().collectionGroup("pushTokens").where("ownerId", "in", ownerIds)),
    ),
  );
  return uniqBy(deviceTokenSchema.array().parse(documents.flat()), ({ token }) => token);
}
