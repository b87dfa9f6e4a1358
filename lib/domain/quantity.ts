import type { Unit } from '@/lib/domain/records/fields';

export const GRAMS_PER_KILOGRAM = 1000;
const QUANTITY_SCALE = 1000;

/** Rounds to 3 decimals. Every sum and difference of quantities passes through here. */
export function roundQuantity(quantity: number): number {
  // Adding 0 turns -0 into 0, which Firestore would otherwise store as a distinct double.
  return Math.round(quantity * QUANTITY_SCALE) / QUANTITY_SCALE + 0;
}

export function addQuantities(left: number, right: number): number {
  return roundQuantity(left + right);
}

export function subtractQuantities(left: number, right: number): number {
  return roundQuantity(left - right);
}

export function sumQuantities(quantities: readonly number[]): number {
  return quantities.reduce(addQuantities, 0);
}

/** False for weights and volumes, where "one" is not a natural amount to take. */
export function isCountableUnit(unit: Unit): boolean {
  return unit === 'pcs' || unit === 'pack' || unit === 'portion';
}

const QUANTITY_STEPS: Record<Unit, number> = {
  pcs: 1,
  pack: 1,
  portion: 1,
  g: 50,
  kg: 0.1,
  l: 0.1,
};

/** Returns the quantity one stepper press away, which is always positive. */
export function stepQuantity(quantity: number, unit: Unit, direction: 1 | -1): number {
  const steppedQuantity = addQuantities(quantity, direction * QUANTITY_STEPS[unit]);
  return steppedQuantity > 0 ? steppedQuantity : quantity;
}

/** Returns the quantity that a form starts with. */
export function getDefaultQuantity(unit: Unit): number {
  return unit === 'g' ? 500 : 1;
}
