export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  create: () => Value,
): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

export function filterFields<Value>(
  object: Record<string, Value>,
  isKept: (field: string, value: Value) => boolean,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(object).filter(([field, value]) => isKept(field, value)),
  );
}
