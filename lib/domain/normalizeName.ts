/** Returns the form in which two names count as the same: trimmed, case folded and NFC. */
export function normalizeName(name: string): string {
  // Upper-casing first folds the letters that lower-casing alone keeps apart, such as ß and ss.
  return name.trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase().normalize('NFC');
}

interface NamedRecord {
  readonly name: string;
}

// Records are immutable. Without the cache, an import normalizes every food name for every row.
const normalizedNames = new WeakMap<NamedRecord, string>();

function getNormalizedName(record: NamedRecord): string {
  let normalizedName = normalizedNames.get(record);
  if (normalizedName === undefined) {
    normalizedName = normalizeName(record.name);
    normalizedNames.set(record, normalizedName);
  }
  return normalizedName;
}

export function findByName<Named extends NamedRecord>(
  records: Iterable<Named>,
  name: string,
): Named | undefined {
  const normalizedName = normalizeName(name);
  for (const record of records) {
    if (getNormalizedName(record) === normalizedName) return record;
  }
  return undefined;
}
