export function filterFields<Value>(
  object: Record<string, Value>,
  isKept: (field: string, value: Value) => boolean,
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(object).filter(([field, value]) => isKept(field, value)),
  );
}
