import type { RowProblem } from '@/lib/transfer/importProblems';
import type { RowValues } from '@/lib/transfer/table/readRowValues';

/** A sum, a heading such as "Top drawer:" or "# Meat", a ruled line or a Markdown fence. */
const NON_ITEM_PATTERN =
  /^(?:(?:grand |sub)?totals?|sum|summa|totalt)$|:$|^#+\s|^[-=_*:\s]+$|^```/i;

/** Finds the rows that do not describe an item at all, whatever their values are. */
export function findShapeProblem(
  cells: readonly string[],
  values: RowValues,
  headers: readonly string[] | null,
): RowProblem | null {
  // An extra cell usually comes from an unquoted delimiter, which shifts every later value.
  if (headers && cells.length > headers.length) return { code: 'extraCells' };
  if (headers?.every((header, index) => header === cells[index])) return { code: 'notAnItem' };

  const hasItemDetails = values.unit !== undefined && values.frozenOn !== undefined;
  const leadingText = values.name ?? cells.find(Boolean) ?? '';
  return !hasItemDetails && NON_ITEM_PATTERN.test(leadingText) ? { code: 'notAnItem' } : null;
}
