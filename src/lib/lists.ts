/** Adds `value` to a multiple choice, or removes it if it is already chosen. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Returns the groups in the order of their first values. */
export function groupValues<Value>(values: Value[], getKey: (value: Value) => string) {
  const groups = new Map<string, [Value, ...Value[]]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return [...groups];
}
