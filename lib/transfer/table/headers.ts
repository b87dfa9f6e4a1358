import { normalizeName } from '@/lib/domain/normalizeName';
import { findUnit, type SourceUnit } from '@/lib/transfer/cells/units';
import type { PriceBasis } from '@/lib/transfer/preview/formats';
import {
  type ColumnMapping,
  findMappedField,
  IMPORT_FIELDS,
  type ImportField,
} from '@/lib/transfer/table/importFields';

export const EXPORT_HEADERS = [
  'Name',
  'Label',
  'Quantity',
  'Unit',
  'Frozen on',
  'Best before',
  'Freezer',
  'Compartment',
  'Unit price',
  'Note',
  'Storage months',
  'Category',
];

const WEIGHT_HEADERS = 'weight, net weight, vikt, nettovikt';
const PRICE_HEADERS: Record<PriceBasis, string> = {
  unit: 'unit price, price per unit, price each, unit cost, styckpris, à pris, á pris, enhetspris, pris per enhet, pris st',
  kilogram: 'price per kg, price kg, kilopris, pris per kg, pris kg, kr kg, jämförpris',
  total: 'total price, total cost, total value, value, totalpris, värde',
};

/** English and Swedish headers, the most specific first. */
const FIELD_HEADERS: Record<ImportField, string> = {
  name: `name, food, food name, food item, item name, product, product name, item, items, namn, vara,
    varor, varunamn, matvara, livsmedel, produkt, mat, maträtt, benämning, artikel, contents,
    content, innehåll, what, vad, meal, dish, description, item description, beskrivning`,
  quantity: `quantity, qty, amount, count, antal, mängd, kvantitet, how many, in stock, on hand,
    stock, ${WEIGHT_HEADERS}, volume, volym, portions, servings, portioner, packs, packages, paket,
    pieces, pcs, st, kg, g, gram, grams, lb, lbs, oz`,
  unit: 'unit, units, uom, unit of measure, measure, enhet, mått',
  frozenOn: `frozen, frozen on, frozen date, date frozen, freeze date, date added, added, added on,
    date in, date stored, stored on, infryst, infryst datum, infrysningsdatum, frysdatum, fryst,
    nedfryst, inlagd, inlagt, tillagd, date, datum, purchase date, date purchased, purchased,
    bought, inköpsdatum, köpt`,
  bestBefore: `best before, best before date, best by, use by, use by date, use before, eat by,
    expiry, expiry date, expires, expires on, expiration, expiration date, exp, exp date, bbd, bbe,
    bäst före, bäst före datum, utgångsdatum, utgår, går ut, hållbar till, sista förbrukningsdag`,
  freezer: 'freezer, freezer name, frys, frysbox, frysskåp, location, where, plats, placering, var',
  compartment: `compartment, drawer, shelf, basket, bin, section, fack, låda, hylla, korg, location,
    where, plats, placering`,
  price: `${PRICE_HEADERS.unit}, ${PRICE_HEADERS.kilogram}, price, pris, cost, kostnad,
    ${PRICE_HEADERS.total}`,
  label: 'label, etikett, märkning',
  note: `note, notes, comment, comments, remarks, anteckning, anteckningar, kommentar, kommentarer,
    notering, noteringar, övrigt, description, beskrivning`,
  storageMonths: 'storage months, storage time months, hållbarhet månader',
  category: 'category, kategori',
};

const MAX_HEADER_LENGTH = 60;
const ANNOTATION_PATTERN = /\s*[([].*$|,.*$|\s(in|i)\s\S+$/;

/** "Best-before", "best_before" and "BestBefore" have the same key. */
function createHeaderKey(header: string): string {
  return normalizeName(header).replace(/[^a-z0-9à-ÿ]/g, '');
}

function listHeaderKeys(headerList: string): string[] {
  return headerList.split(',').map(createHeaderKey);
}

const FIELD_KEYS = IMPORT_FIELDS.map((field) => ({
  field,
  keys: listHeaderKeys(FIELD_HEADERS[field]),
}));

/** Returns the keys of a header with and without an annotation such as "(kg)". */
function listKeyVariants(header: string): string[] {
  if (header.length > MAX_HEADER_LENGTH) return [];
  return [header, header.replace(ANNOTATION_PATTERN, '')].map(createHeaderKey);
}

function isListedHeader(header: string, headerList: string): boolean {
  const listedKeys = listHeaderKeys(headerList);
  return listKeyVariants(header).some((key) => listedKeys.includes(key));
}

export function mapHeaders(headers: readonly string[]): ColumnMapping {
  const columnKeys = headers.map(listKeyVariants);
  const mapping: ColumnMapping = {};
  for (const { field, keys } of FIELD_KEYS) {
    for (const key of keys) {
      const columnIndex = columnKeys.findIndex(
        (variants, index) => variants.includes(key) && findMappedField(mapping, index) === null,
      );
      if (columnIndex >= 0) mapping[field] ??= columnIndex;
    }
  }
  return mapping;
}

/** Returns the unit that a header such as "Weight (g)" or "Portions" names. */
export function findHeaderUnit(header: string): SourceUnit | undefined {
  const words = header.split(/[\s,_()[\]]+/);
  return words.map(findUnit).find((unit) => unit !== undefined);
}

export function isWeightHeader(header: string): boolean {
  return isListedHeader(header, WEIGHT_HEADERS);
}

/** Returns undefined for a header such as "Price", which does not say what the price is for. */
export function findHeaderPriceBasis(header: string): PriceBasis | undefined {
  const bases: PriceBasis[] = ['unit', 'kilogram', 'total'];
  return bases.find((basis) => isListedHeader(header, PRICE_HEADERS[basis]));
}

export function hasExportHeaders(headers: readonly string[] | null): boolean {
  return EXPORT_HEADERS.every((header) => headers?.includes(header));
}
