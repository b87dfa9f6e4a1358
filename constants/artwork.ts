import type { FoodCategory } from '@/lib/domain/records/foodType';

/** The picture of a custom food, by its category. */
export const CATEGORY_ARTWORK_IDS: Record<FoodCategory, string> = {
  meat: 'cut-of-meat',
  poultry: 'poultry-leg',
  fish: 'fish',
  shellfish: 'shrimp',
  vegetables: 'broccoli',
  fruit: 'strawberry',
  herbs: 'herb',
  bakery: 'bread',
  dairy: 'cheese-wedge',
  meals: 'pot-of-food',
  desserts: 'ice-cream',
  other: 'ice',
};

/** Pictures that screens use directly. Run `npm run postinstall` after changing this list. */
export const INTERFACE_ARTWORK_IDS = [
  'alarm-clock',
  'bar-chart',
  'basket',
  'blueberries',
  'broccoli',
  'check-mark-button',
  'clipboard',
  'cloud-with-snow',
  'cooking',
  'cut-of-meat',
  'envelope-with-arrow',
  'fish',
  'fork-and-knife-with-plate',
  'house-with-garden',
  'ice',
  'key',
  'magnifying-glass-tilted-left',
  'open-book',
  'page-facing-up',
  'party-popper',
  'pie',
  'shopping-cart',
  'snowflake',
  'sparkles',
  'spiral-calendar',
  'strawberry',
  'warning',
] as const;

export type InterfaceArtworkId = (typeof INTERFACE_ARTWORK_IDS)[number];
