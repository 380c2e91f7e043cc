import type { z } from "zod";
import { createPersistedStore, type PersistedStore } from "./createPersistedStore";
import type { Session } from "./session";
import { getUserStoragePrefix } from "./storageKeys";

/** Returns a function that gives a session's own persisted store named `name`, for drafts and read marks. */
export function defineUserStore<State extends object>(
  name: string,
  schema: z.ZodType<State>,
  initialState: State,
): (session: Session) => PersistedStore<State> {
  const storeBySession = new WeakMap<Session, PersistedStore<State>>();
  return (session) => {
    const store =
      storeBySession.get(session) ??
      createPersistedStore(getUserStoragePrefix(session.userId) + name, schema, initialState);
    storeBySession.set(session, store);
    return store;
  };
}
