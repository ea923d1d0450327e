interface MapLike<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** The value of `key` in a Map or a WeakMap. `createValue` supplies and stores an absent one. */
export function getOrCreate<Key, Value>(
  map: MapLike<Key, Value>,
  key: NoInfer<Key>,
  createValue: () => NoInfer<Value>,
): Value {
  const storedValue = map.get(key);
  if (storedValue !== undefined) return storedValue;
  const value = createValue();
  map.set(key, value);
  return value;
}
