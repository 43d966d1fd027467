/** The versions of one value. `undefined` means that the version is unknown. */
export interface Versions<T> {
  /** The server's version that the local edits started from. */
  base?: T;
  /** An upload that received no reply, so the server may or may not hold it. */
  sent?: T;
  local: T;
  remote: T;
}

/** Compares JSON values. The order of an object's keys is ignored. */
export function isDeepEqual(left: unknown, right: unknown): boolean {
  if (typeof left !== 'object' || typeof right !== 'object' || left === null || right === null) {
    return left === right;
  }
  const entries = Object.entries(left);
  return (
    entries.length === Object.keys(right).length &&
    entries.every(([key, value]) => isDeepEqual(value, (right as Record<string, unknown>)[key]))
  );
}

export function mapVersions<T, U>(
  { base, sent, local, remote }: Versions<T>,
  mapValue: (value: T) => U
): Versions<U> {
  return {
    base: base === undefined ? undefined : mapValue(base),
    sent: sent === undefined ? undefined : mapValue(sent),
    local: mapValue(local),
    remote: mapValue(remote),
  };
}

export function selectField<T, Field extends keyof T>(
  versions: Versions<T>,
  field: Field
): Versions<T[Field]> {
  return mapVersions(versions, value => value[field]);
}

export function hasLocalChange({ base, local }: Versions<unknown>): boolean {
  return !isDeepEqual(base, local);
}

/** False also when the remote value is this phone's own upload, or equals the local one. */
export function hasRemoteChange({ base, sent, local, remote }: Versions<unknown>): boolean {
  return ![base, sent, local].some(value => isDeepEqual(value, remote));
}

/** Takes the side that changed. When both did, this phone's value stands. */
export function mergeValue<T>(versions: Versions<T>): T {
  return hasRemoteChange(versions) && !hasLocalChange(versions) ? versions.remote : versions.local;
}

export function mergeField<T, Field extends keyof T>(
  versions: Versions<T>,
  field: Field
): T[Field] {
  return mergeValue(selectField(versions, field));
}
