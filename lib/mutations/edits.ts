export interface Edit<Fields> {
  previous: Partial<Fields>;
  next: Partial<Fields>;
}

function listKeys<Fields extends object>(fields: Fields): (keyof Fields)[] {
  return Object.keys(fields) as (keyof Fields)[];
}

function pickFields<Fields>(fields: Partial<Fields>, keys: (keyof Fields)[]): Partial<Fields> {
  return Object.fromEntries(keys.map((key) => [key, fields[key]])) as Partial<Fields>;
}

/** Returns the fields of `next` that differ from `original`, the record as the form opened it. */
export function createEdit<Fields extends object>(
  original: NoInfer<Fields>,
  next: Fields,
): Edit<Fields> {
  const changedKeys = listKeys(next).filter((key) => next[key] !== original[key]);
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

/** Merges field by field. `coupledKeys` only make sense together, so they all lose if one does. */
export function mergeEdit<Fields extends object>(
  record: NoInfer<Fields> & { updated_at: number },
  { previous, next }: Edit<Fields>,
  editedAt: number,
  coupledKeys: (keyof Fields)[] = [],
): MergeResult<Fields> {
  const times = { editedAt, updatedAt: record.updated_at };
  const hasLost = (key: keyof Fields) =>
    key in next &&
    losesConflict({ previous: previous[key], current: record[key], next: next[key] }, times);
  const haveCoupledKeysLost = coupledKeys.some(hasLost);

  const keys = listKeys(next);
  const lostKeys = keys.filter(
    (key) => hasLost(key) || (haveCoupledKeysLost && coupledKeys.includes(key)),
  );
  const changedKeys = keys.filter((key) => !lostKeys.includes(key) && record[key] !== next[key]);

  return {
    changedFields: changedKeys.length > 0 ? pickFields(next, changedKeys) : null,
    lostEdit:
      lostKeys.length > 0
        ? { previous: pickFields(previous, lostKeys), next: pickFields(next, lostKeys) }
        : null,
  };
}
