/** The values that a column can hold. An earlier field has first choice of the headers. */
export const IMPORT_FIELDS = [
  'name',
  'quantity',
  'unit',
  'frozenOn',
  'bestBefore',
  'freezer',
  'compartment',
  'price',
  'label',
  'note',
  'storageMonths',
  'category',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** The column index of each imported field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export function findMappedField(mapping: ColumnMapping, columnIndex: number): ImportField | null {
  return IMPORT_FIELDS.find((field) => mapping[field] === columnIndex) ?? null;
}

/** Returns a mapping in which the column holds `field`, or is not imported when that is null. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), ...(field && { [field]: columnIndex }) };
}
