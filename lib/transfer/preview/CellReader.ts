import { GRAMS_PER_KILOGRAM, roundQuantity } from '@/lib/domain/quantity';
import type { Unit } from '@/lib/domain/records/fields';
import { findPriceNumber, parseAmount } from '@/lib/transfer/cells/parseAmount';
import {
  type DateReadings,
  listDateReadings,
  listDistinctDates,
  listYearlessReadings,
} from '@/lib/transfer/cells/parseDate';
import { isAmbiguousNumber, listNumberReadings } from '@/lib/transfer/cells/parseNumber';
import { findUnit, type SourceUnit } from '@/lib/transfer/cells/units';
import { RowError } from '@/lib/transfer/importProblems';
import type { DetectedFormats } from '@/lib/transfer/preview/detectFormats';
import type { FormatQuestion, Formats, PriceBasis } from '@/lib/transfer/preview/formats';
import { findHeaderPriceBasis, findHeaderUnit, isWeightHeader } from '@/lib/transfer/table/headers';

export interface Amount {
  quantity: number;
  unit: Unit;
  /** The number before unit conversion: 4 for "4 lb". */
  sourceQuantity: number;
}

interface CellReaderOptions {
  detected: DetectedFormats;
  answers: Partial<Formats>;
  quantityHeader: string;
  priceHeader: string;
  isExportedList: boolean;
  today: string;
}

const PIECES: SourceUnit = { unit: 'pcs', factor: 1 };

/**
 * Reads the amounts, prices and dates of one list. A method throws `RowError` for an invalid cell,
 * and for an ambiguous one until `answers` settles it.
 */
export class CellReader {
  private readonly questions = new Map<keyof Formats, FormatQuestion>();
  private readonly headerUnit;
  private readonly isWeightColumn;
  private readonly headerPriceBasis;

  constructor(private readonly options: CellReaderOptions) {
    this.headerUnit = findHeaderUnit(options.quantityHeader);
    this.isWeightColumn = isWeightHeader(options.quantityHeader);
    this.headerPriceBasis = findHeaderPriceBasis(options.priceHeader);
  }

  /** The questions that the cells read so far have raised, answered or not. */
  listQuestions(): FormatQuestion[] {
    return [...this.questions.values()];
  }

  readAmount(text: string, unitCell: string | undefined): Amount {
    const parts = parseAmount(text);
    const number = parts && this.readNumber(parts.numberText);
    if (!parts || number === null) throw new RowError({ code: 'invalidAmount', text });

    const [inlineUnit, columnUnit] = [parts.unitText, unitCell].map(readUnit);
    if (inlineUnit && columnUnit && !isSameUnit(inlineUnit, columnUnit)) {
      throw new RowError({ code: 'conflictingUnits', text });
    }
    const { unit, factor } = inlineUnit ?? columnUnit ?? this.getImpliedUnit(text);
    const sourceQuantity = parts.multiplier * number;
    return { quantity: roundQuantity(sourceQuantity * factor), unit, sourceQuantity };
  }

  /** Returns the unrounded price of one stored unit. */
  readUnitPrice(text: string, { quantity, unit, sourceQuantity }: Amount): number {
    const numberText = findPriceNumber(text);
    const price = numberText === null ? null : this.readNumber(numberText);
    if (price === null) throw new RowError({ code: 'invalidPrice', text });
    if (quantity === 1 && sourceQuantity === 1 && unit !== 'g') return price;

    const basis = this.getPriceBasis(text, unit);
    if (basis === 'total') return price / quantity;
    if (basis === 'kilogram') return unit === 'g' ? price / GRAMS_PER_KILOGRAM : price;
    return sourceQuantity === quantity ? price : (price * sourceQuantity) / quantity;
  }

  readFrozenDate(text: string): { date: string; isYearAssumed: boolean } {
    const date = this.selectDate(text, listDateReadings(text));
    if (date) return { date, isYearAssumed: false };

    const pastDate = this.selectDate(text, listYearlessReadings(text, this.options.today));
    if (!pastDate) throw new RowError({ code: 'invalidDate', text });
    return { date: pastDate, isYearAssumed: true };
  }

  /** A best-before date can be past or future, so its year is never assumed. */
  readBestBefore(text: string): string {
    const date = this.selectDate(text, listDateReadings(text));
    if (date) return date;

    const isYearless = listDistinctDates(listYearlessReadings(text, this.options.today)).length > 0;
    throw new RowError({ code: isYearless ? 'missingYear' : 'invalidDate', text });
  }

  private selectDate(text: string, readings: DateReadings): string | undefined {
    const dates = listDistinctDates(readings);
    if (dates.length < 2) return dates[0];

    const question = { format: 'dateOrder', text, readings } as const;
    return readings[this.options.detected.dateOrder ?? this.requireAnswer(question)];
  }

  private readNumber(text: string): number | null {
    const readings = listNumberReadings(text);
    if (!isAmbiguousNumber(readings)) return readings['.'] ?? readings[','] ?? null;

    // Typed lists mix separators, so "1,5" elsewhere does not prove that "1.814" is 1814.
    const { decimalSeparator } = this.options.detected;
    const separator =
      decimalSeparator && text.includes(decimalSeparator)
        ? decimalSeparator
        : this.requireAnswer({ format: 'decimalSeparator', text, readings });
    return readings[separator] ?? null;
  }

  private getPriceBasis(text: string, unit: Unit): PriceBasis {
    // Outside an export, the "unit price" of 750 g is rarely the price of one gram.
    const isAmbiguous =
      this.headerPriceBasis === 'unit' && unit === 'g' && !this.options.isExportedList;
    if (this.headerPriceBasis && !isAmbiguous) return this.headerPriceBasis;
    return this.requireAnswer({ format: 'priceBasis', text });
  }

  private getImpliedUnit(text: string): SourceUnit {
    if (this.headerUnit || !this.isWeightColumn) return this.headerUnit ?? PIECES;
    return readUnit(this.requireAnswer({ format: 'weightUnit', text })) ?? PIECES;
  }

  private requireAnswer<Question extends FormatQuestion>(question: Question) {
    const format: Question['format'] = question.format;
    if (!this.questions.has(format)) this.questions.set(format, question);
    const answer = this.options.answers[format];
    if (answer === undefined) throw new RowError({ code: 'needsAnswer' });
    return answer;
  }
}

function readUnit(text: string | undefined): SourceUnit | undefined {
  if (!text) return undefined;
  const unit = findUnit(text);
  if (!unit) throw new RowError({ code: 'invalidUnit', text });
  return unit;
}

function isSameUnit(left: SourceUnit, right: SourceUnit): boolean {
  return left.unit === right.unit && left.factor === right.factor;
}
