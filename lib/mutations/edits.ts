export interface Edit<Fields> {
  previous: Partial<Fields>;
  next: Partial<Fields>;
}

function listKeys<Fields extends object>(fields: Fields): (keyof Fields)[] {
  return Object.keys(fields) as (keyof Fields)[];
}

/** Returns the keys that match, and those in the same group as a key that matches. */
function selectKeys<Key>(
  keys: Key[],
  isMatch: (key: Key) => boolean,
  keyGroups: readonly (readonly Key[])[],
): Key[] {
  const groupedKeys = keyGroups.filter((group) => group.some(isMatch)).flat();
  return keys.filter((key) => isMatch(key) || groupedKeys.includes(key));
}

function pickFields<Fields>(fields: Partial<Fields>, keys: (keyof Fields)[]): Partial<Fields> {
  return Object.fromEntries(keys.map((key) => [key, fields[key]])) as Partial<Fields>;
}

/**
 * Returns the fields of `next` that differ from `original`, the record as the form opened it.
 * `coupledKeys` are all included if one differs.
 */
export function createEdit<Fields extends object>(
  original: NoInfer<Fields>,
  next: Fields,
  coupledKeys: readonly (keyof NoInfer<Fields>)[] = [],
): Edit<Fields> {
  const hasChanged = (key: keyof Fields) => key in next && next[key] !== original[key];
  const changedKeys = selectKeys(listKeys(next), hasChanged, [coupledKeys]);
  return { previous: pickFields(original, changedKeys), next: pickFields(next, changedKeys) };
}

/** True when another device changed the value meanwhile and its write is the later one. */
export function losesConflict<Value>(
  values: { previous: Value; current: Value; next: Value },
  times: { editedAt: number; updatedAt: number },
): boolean {
  const isConflict = values.current !== values.previous && values.current !== values.next;
  return isConflict && times.editedAt < times.updatedAt;
}

interface MergeResult<Fields> {
  /** The fields to write, or null when the record already has them all. */
  changedFields: Partial<Fields> | null;
  /** The fields that lost a conflict, or null when none did. */
  lostEdit: Edit<Fields> | null;
}

/** Merges field by field. The keys of a group in `coupledKeyGroups` all lose if one does. */
export function mergeEdit<Fields extends object>(
  record: NoInfer<Fields> & { updated_at: number },
  { previous, next }: Edit<Fields>,
  editedAt: number,
  coupledKeyGroups: readonly (readonly (keyof NoInfer<Fields>)[])[] = [],
): MergeResult<Fields> {
  const times = { editedAt, updatedAt: record.updated_at };
  const hasLost = (key: keyof Fields) =>
    key in next &&
    losesConflict({ previous: previous[key], current: record[key], next: next[key] }, times);

  const keys = listKeys(next);
  const lostKeys = selectKeys(keys, hasLost, coupledKeyGroups);
  const changedKeys = keys.filter((key) => !lostKeys.includes(key) && record[key] !== next[key]);

  return {
    changedFields: changedKeys.length > 0 ? pickFields(next, changedKeys) : null,
    lostEdit:
      lostKeys.length > 0
        ? { previous: pickFields(previous, lostKeys), next: pickFields(next, lostKeys) }
        : null,
  };
}
