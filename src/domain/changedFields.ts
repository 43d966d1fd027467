/** Returns the fields of `current` that differ from `initial`. Values are compared as JSON. */
export function pickChangedFields<T extends object>(initial: NoInfer<T>, current: T): Partial<T> {
  const changedEntries = Object.entries(current).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(initial[key as keyof T])
  );
  return Object.fromEntries(changedEntries) as Partial<T>;
}

export function hasChangedFields<T extends object>(initial: NoInfer<T>, current: T): boolean {
  return Object.keys(pickChangedFields(initial, current)).length > 0;
}
