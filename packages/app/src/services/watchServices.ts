export type WatchServices = Record<never, never>; // SLOT(watch): types only
