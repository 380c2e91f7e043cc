import { USER_COLLECTION, type User } from "@turncard/lib/schema/user";
import { getSettingsCollection, SETTINGS_DOCUMENT_ID, type UserSettings } from "@turncard/lib/schema/userSettings";
import { createDocumentSource, createOptionalDocumentSource, type LiveSource } from "./liveSource";

export function getUserSource(userId: string): LiveSource<User> {
  return createDocumentSource(USER_COLLECTION, userId);
}

export function getSettingsSource(userId: string): LiveSource<UserSettings | null> {
  return createOptionalDocumentSource(getSettingsCollection(userId), SETTINGS_DOCUMENT_ID);
}
