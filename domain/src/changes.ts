const photoKeys = (photos: { key: string }[]) => photos.map((photo) => photo.key).join();

/** Field values are scalars, except photos, which are the same when their keys and order are. */
export function sameValue(a: unknown, b: unknown): boolean {
  return Array.isArray(a) && Array.isArray(b) ? photoKeys(a) === photoKeys(b) : a === b;
}

/** Those of `names` that `after` gives and that differ from `before`. */
export function changedFields<Fields, Name extends keyof Fields>(
  before: Fields,
  after: Partial<NoInfer<Fields>>,
  names: readonly Name[],
): Partial<Pick<Fields, Name>> {
  const changed: Partial<Pick<Fields, Name>> = {};
  for (const name of names) {
    const value = after[name];
    if (value !== undefined && !sameValue(before[name], value)) changed[name] = value;
  }
  return changed;
}

export const differIn = <Fields>(
  before: Fields,
  after: NoInfer<Fields>,
  names: readonly (keyof Fields)[],
) => names.some((name) => !sameValue(before[name], after[name]));
