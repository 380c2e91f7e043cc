import type { DeviceToken } from "@turncard/lib/schema/alerts";
import { chunk, flatMapAsync, uniqBy } from "es-toolkit";
import { MAX_QUERY_VALUE_COUNT, readDocuments } from "../database/documents";
import { queryAllPushTokens } from "./pushTokenDocuments";

export async function readDeviceTokens(userIds: readonly string[]): Promise<DeviceToken[]> {
  const pushTokens = await flatMapAsync(chunk(userIds, MAX_QUERY_VALUE_COUNT), (ownerIds) =>
    readDocuments(queryAllPushTokens().where("ownerId", "in", ownerIds)),
  );
  return uniqBy(pushTokens, ({ token }) => token);
}
