import { calculateBestBefore } from '@/lib/domain/expiry';
import type { HouseholdData } from '@/lib/domain/records/householdData';
import type { ItemFields } from '@/lib/domain/records/item';
import type { RowNotice, RowProblem } from '@/lib/transfer/importProblems';
import { mapInChunks } from '@/lib/transfer/mapInChunks';
import { CellReader } from '@/lib/transfer/preview/CellReader';
import { createDuplicateMatcher } from '@/lib/transfer/preview/createDuplicateMatcher';
import { createFoodMatcher, type FoodMatch } from '@/lib/transfer/preview/createFoodMatcher';
import {
  createLocationResolver,
  type FreezerAssignment,
  type LocationTarget,
} from '@/lib/transfer/preview/createLocationResolver';
import { detectFormats } from '@/lib/transfer/preview/detectFormats';
import type { FormatQuestion, Formats } from '@/lib/transfer/preview/formats';
import { type ParsedRow, parseRow } from '@/lib/transfer/preview/parseRow';
import { findShapeProblem } from '@/lib/transfer/table/findShapeProblem';
import { hasExportHeaders } from '@/lib/transfer/table/headers';
import type { ColumnMapping } from '@/lib/transfer/table/importFields';
import type { ImportTable } from '@/lib/transfer/table/parseTable';
import { readRowValues } from '@/lib/transfer/table/readRowValues';
import type { TableRow } from '@/lib/transfer/table/splitRows';

/** What the user can change in the preview. */
export interface ImportSettings {
  mapping: ColumnMapping;
  answers: Partial<Formats>;
  freezerChoices: ReadonlyMap<string, string | null>;
}

interface ImportContext {
  data: HouseholdData;
  isOwner: boolean;
  today: string;
  createId(): string;
}

export interface ItemRow {
  status: 'new' | 'duplicate';
  lineNumber: number;
  sourceName: string;
  food: FoodMatch;
  freezer: LocationTarget;
  compartment: LocationTarget | null;
  fields: ItemFields;
  bestBefore: string;
  notices: RowNotice[];
}

export interface SkippedRow {
  status: 'skipped';
  lineNumber: number;
  cells: string[];
  problem: RowProblem;
}

export type PreviewRow = ItemRow | SkippedRow;

export interface ImportPreview {
  /** One for each non-empty row other than the header, in the order of the list. */
  rows: PreviewRow[];
  questions: FormatQuestion[];
  freezerAssignments: FreezerAssignment[];
}

function createSkippedRow({ lineNumber, cells }: TableRow, problem: RowProblem): SkippedRow {
  return { status: 'skipped', lineNumber, cells, problem };
}

function createRowResolver(settings: ImportSettings, context: ImportContext) {
  const { data, isOwner, today, createId } = context;
  const matchFood = createFoodMatcher(data.foodTypes.values(), createId);
  const matchDuplicate = createDuplicateMatcher(data.items);
  const { resolveFreezer, resolveCompartment, listAssignments } = createLocationResolver({
    freezers: data.freezers.values(),
    freezerChoices: settings.freezerChoices,
    isOwner,
    createId,
  });

  function resolveRow(row: ParsedRow, lineNumber: number): ItemRow {
    const food = matchFood(row);
    const freezer = resolveFreezer(row.freezerName);
    const compartment = row.compartmentName
      ? resolveCompartment(freezer, row.compartmentName)
      : null;
    const frozenOn = row.frozenOn ?? today;
    const calculatedBestBefore = calculateBestBefore(frozenOn, food.reference.storage_months);
    const fields = {
      food_type_id: food.reference.id,
      freezer_id: freezer.id,
      compartment_id: compartment?.id ?? null,
      quantity: row.quantity,
      unit: row.unit,
      unit_price: row.unitPrice,
      frozen_on: frozenOn,
      best_before_override: row.bestBefore === calculatedBestBefore ? null : row.bestBefore,
      label: row.label,
      note: row.note,
    };
    const isDuplicate = matchDuplicate(fields, {
      hasFrozenDate: row.frozenOn !== null,
      hasFreezer: row.freezerName !== null,
    });
    const isCompartmentUnknown = row.compartmentName !== null && compartment === null;

    return {
      status: isDuplicate ? 'duplicate' : 'new',
      lineNumber,
      sourceName: row.name,
      food,
      freezer,
      compartment,
      fields,
      bestBefore: row.bestBefore ?? calculatedBestBefore,
      notices: isCompartmentUnknown ? [...row.notices, 'unknownCompartment'] : row.notices,
    };
  }

  return { resolveRow, listAssignments };
}

/** Works out what each row would be stored as. Writes nothing. */
export async function createImportPreview(
  table: ImportTable,
  settings: ImportSettings,
  context: ImportContext,
): Promise<ImportPreview> {
  const { mapping, answers } = settings;
  const entries = await mapInChunks(table.rows, (tableRow) => {
    const values = readRowValues(tableRow, mapping);
    const shapeProblem = findShapeProblem(tableRow.cells, values, table.headers);
    return { tableRow, shapeProblem, values: shapeProblem ? {} : values };
  });

  const getHeader = (columnIndex = -1) => table.headers?.[columnIndex] ?? '';
  const reader = new CellReader({
    detected: await detectFormats(entries.map(({ values }) => values)),
    answers,
    quantityHeader: getHeader(mapping.quantity),
    priceHeader: getHeader(mapping.price),
    isExportedList: hasExportHeaders(table.headers),
    today: context.today,
  });
  const { resolveRow, listAssignments } = createRowResolver(settings, context);

  const rows = await mapInChunks(entries, ({ tableRow, shapeProblem, values }) => {
    const result = shapeProblem
      ? { problem: shapeProblem }
      : parseRow(values, reader, context.today);
    return 'problem' in result
      ? createSkippedRow(tableRow, result.problem)
      : resolveRow(result.row, tableRow.lineNumber);
  });
  const titleRows = table.titleRows.map((row) => createSkippedRow(row, { code: 'notAnItem' }));

  return {
    rows: [...titleRows, ...rows],
    questions: reader.listQuestions(),
    freezerAssignments: listAssignments(),
  };
}
