import type { FoodCategory } from '@/lib/domain/records/foodType';

export const CATEGORY_LABELS: Record<FoodCategory, string> = {
  meat: 'Meat',
  poultry: 'Poultry',
  fish: 'Fish',
  shellfish: 'Shellfish',
  vegetables: 'Vegetables',
  fruit: 'Fruit and berries',
  herbs: 'Herbs',
  bakery: 'Bakery',
  dairy: 'Dairy and eggs',
  meals: 'Meals',
  desserts: 'Desserts',
  other: 'Other',
};
