import { DEFAULT_STORAGE_MONTHS, type FoodTypeFields } from '@/lib/domain/records/foodType';

/** Returns the fields that a food created from free text starts with. */
export function createCustomFood(name: string): FoodTypeFields {
  return {
    name: name.trim().replace(/\s+/g, ' ').normalize('NFC'),
    storage_months: DEFAULT_STORAGE_MONTHS,
    default_unit: 'pcs',
    category: 'other',
  };
}
