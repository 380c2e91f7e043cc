import AsyncStorage from "@react-native-async-storage/async-storage";
import { getUserStoragePrefix } from "./storageKeys";

/** Removes the account's queue, drafts and saved snapshots from this phone. */
export async function clearUserStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getUserStoragePrefix(userId))));
}
