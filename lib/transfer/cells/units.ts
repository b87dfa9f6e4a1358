import type { Unit } from '@/lib/domain/records/fields';

/** A unit as a list writes it. One of it is `factor` of the stored `unit`. */
export interface SourceUnit {
  unit: Unit;
  factor: number;
}

const UNIT_SPELLINGS: [spellings: string, unit: Unit, factor: number][] = [
  ['pcs pc piece pieces each ea item items unit units x st stk styck stycken bit bitar', 'pcs', 1],
  ['fillet fillets slice slices loaf loaves filé filéer skiva skivor limpa limpor', 'pcs', 1],
  ['pack packs pk pkg pkgs pkt packet packets package packages bag bags box boxes', 'pack', 1],
  ['tub tubs jar jars container containers carton cartons tray trays', 'pack', 1],
  ['paket förp frp fp förpackning förpackningar påse påsar burk burkar ask askar', 'pack', 1],
  ['portion portions serving servings meal meals port portioner matlåda matlådor', 'portion', 1],
  ['g gr gram grams gramme grammes', 'g', 1],
  ['hg hekto', 'g', 100],
  ['oz ounce ounces', 'g', 28.349523125],
  ['kg kgs kilo kilos kilogram kilograms', 'kg', 1],
  ['lb lbs pound pounds', 'kg', 0.45359237],
  ['l ltr liter liters litre litres', 'l', 1],
  ['dl deciliter', 'l', 0.1],
  ['cl centiliter', 'l', 0.01],
  ['ml milliliter milliliters millilitre millilitres', 'l', 0.001],
];

const UNITS_BY_SPELLING = new Map(
  UNIT_SPELLINGS.flatMap(([spellings, unit, factor]) =>
    spellings.split(' ').map((spelling): [string, SourceUnit] => [spelling, { unit, factor }]),
  ),
);

/** A regular expression source that matches every spelling of a unit. */
export const UNIT_SOURCE = `(?:${[...UNITS_BY_SPELLING.keys()].join('|')})\\.?`;

export function findUnit(text: string): SourceUnit | undefined {
  return UNITS_BY_SPELLING.get(
    text
      .toLowerCase()
      .normalize('NFC')
      .replace(/\.$|\(s\)$/, ''),
  );
}
