/**
 * Returns `load` with each key's result reused for `lifetimeMs` from the call that started it. A pending promise is
 * shared too, so `load` runs at most once a lifetime for a key.
 */
export function memoizeWithExpiry<Value>(load: (key: string) => Value, lifetimeMs: number): (key: string) => Value {
  const entryByKey = new Map<string, { value: Value; expiresAt: number }>();
  return (key) => {
    // An idle instance gets no CPU, so entries expire on the next call and not on a timer.
    const now = Date.now();
    for (const [entryKey, { expiresAt }] of entryByKey) {
      if (expiresAt <= now) entryByKey.delete(entryKey);
    }
    const entry = entryByKey.get(key) ?? { value: load(key), expiresAt: now + lifetimeMs };
    entryByKey.set(key, entry);
    return entry.value;
  };
}
