import type { ImportField } from '@/lib/transfer/table/importFields';

/** Why a whole file or pasted text is refused. */
export type SourceProblem =
  | { code: 'tooLarge' | 'tooManyRows' | 'tooManyColumns' }
  | { code: 'workbook' | 'notUtf8' | 'unreadable' | 'empty' }
  | { code: 'unclosedQuote'; lineNumber: number };

/** Why one row cannot be imported. `text` is the cell as the user wrote it. */
export type RowProblem =
  | { code: 'notAnItem' | 'extraCells' | 'missingName' | 'missingAmount' | 'needsAnswer' }
  | { code: 'invalidAmount' | 'invalidUnit' | 'conflictingUnits'; text: string }
  | { code: 'invalidDate' | 'missingYear' | 'invalidPrice'; text: string }
  /** `schemaMessage` is the text that the item form shows for the same value. */
  | { code: 'outOfRange'; field: ImportField; schemaMessage: string };

/** A value of an importable row that does not come from the list as written. */
export type RowNotice =
  'defaultAmount' | 'defaultDate' | 'assumedYear' | 'futureDate' | 'unknownCompartment';

/** Aborts the parsing of one row. `parseRow` turns it into a result, so no caller sees it. */
export class RowError extends Error {
  constructor(readonly problem: RowProblem) {
    super(`Import row rejected: ${problem.code}`);
  }
}
