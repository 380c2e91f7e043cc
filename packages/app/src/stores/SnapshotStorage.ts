import AsyncStorage from "@react-native-async-storage/async-storage";
import { sumBy, throttle } from "es-toolkit";
import { z } from "zod";
import type { LiveSource } from "@/api/liveSource";
import { getUserStoragePrefix } from "./storageKeys";

const SAVE_INTERVAL_MS = 1000;
/** Android gives AsyncStorage 6 MB in all and 2 MB a value, and the write queue must always have room. */
export const MAX_TOTAL_LENGTH = 2_000_000;

/** The saved keys, least recently saved first. */
const indexSchema = z.array(z.object({ key: z.string(), length: z.int() }));

/** Keeps each source's last server value in AsyncStorage, so that the app starts and scores with no signal. */
export class SnapshotStorage {
  private readonly keyPrefix: string;
  private readonly reportError: (error: unknown) => void;
  private readonly unsavedValueByKey = new Map<string, unknown>();
  private lastWrite = Promise.resolve();
  private readonly scheduleWrite = throttle(() => {
    this.lastWrite = this.lastWrite.then(() => this.writeUnsavedValues()).catch(this.reportError);
  }, SAVE_INTERVAL_MS);

  constructor(userId: string, reportError: (error: unknown) => void) {
    this.keyPrefix = `${getUserStoragePrefix(userId)}snapshots:v1:`;
    this.reportError = reportError;
  }

  async loadValue<Value>({ key, schema }: LiveSource<Value>): Promise<Value | undefined> {
    const json = await AsyncStorage.getItem(this.keyPrefix + key);
    return json === null ? undefined : schema.safeParse(JSON.parse(json)).data;
  }

  saveValue(key: string, value: unknown): void {
    this.unsavedValueByKey.set(this.keyPrefix + key, value);
    this.scheduleWrite();
  }

  removeValue(key: string): void {
    this.unsavedValueByKey.delete(this.keyPrefix + key);
    this.lastWrite = this.lastWrite.then(() => AsyncStorage.removeItem(this.keyPrefix + key)).catch(this.reportError);
  }

  close(): void {
    this.scheduleWrite.cancel();
  }

  private async writeUnsavedValues(): Promise<void> {
    const items = [...this.unsavedValueByKey].map(([key, value]): [string, string] => [key, JSON.stringify(value)]);
    this.unsavedValueByKey.clear();

    const indexKey = `${this.keyPrefix}index`;
    const storedIndex = indexSchema.parse(JSON.parse((await AsyncStorage.getItem(indexKey)) ?? "[]"));
    const index = [
      ...storedIndex.filter(({ key }) => !items.some(([itemKey]) => itemKey === key)),
      ...items.map(([key, json]) => ({ key, length: json.length })),
    ];
    const evictedKeys: string[] = [];
    while (sumBy(index, (item) => item.length) > MAX_TOTAL_LENGTH) {
      evictedKeys.push(...index.splice(0, 1).map((item) => item.key));
    }

    await AsyncStorage.multiSet([...items, [indexKey, JSON.stringify(index)]]);
    await Promise.all(evictedKeys.map((key) => AsyncStorage.removeItem(key)));
  }
}
