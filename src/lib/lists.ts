/** Adds `value` to a multiple choice, or removes it if it is already chosen. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
