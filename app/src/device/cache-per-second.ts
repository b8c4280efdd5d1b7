/** Returns a getter that calls `readValue` at most once in each second of the clock. */
export function cachePerSecond<Value>(readValue: () => Value): () => Value {
  let cached: { second: number; value: Value } | undefined;
  return () => {
    const second = Math.floor(Date.now() / 1000);
    if (cached?.second !== second) cached = { second, value: readValue() };
    return cached.value;
  };
}
