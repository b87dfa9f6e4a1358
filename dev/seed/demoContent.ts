import type { MealPlan } from '@/lib/domain/records/mealPlan';

export const DEMO_FREEZERS = [
  {
    id: 'kitchen',
    name: 'Kitchen',
    compartments: [
      { id: 'top', name: 'Top drawer' },
      { id: 'middle', name: 'Middle drawer' },
      { id: 'bottom', name: 'Bottom drawer' },
    ],
  },
  {
    id: 'chest',
    name: 'Garage chest',
    compartments: [
      { id: 'left', name: 'Left basket' },
      { id: 'right', name: 'Right basket' },
    ],
  },
];

/** The quantity is in the food's default unit, and `daysLeft` counts from the day of seeding. */
export type DemoItem = [
  foodKey: string,
  quantity: number,
  unitPrice: number | null,
  daysLeft: number,
  details?: { label?: string; note?: string; hasPrintedDate?: boolean },
];

export const DEMO_LOCATIONS: {
  freezerId: string;
  compartmentId: string | null;
  items: DemoItem[];
}[] = [
  {
    freezerId: 'kitchen',
    compartmentId: 'top',
    items: [
      ['salmon-fillet', 4, 32, 6],
      ['minced-beef', 2, 45, 104, { note: 'For tacos or bolognese' }],
      ['chicken-breast', 3, 79, 190],
      ['bacon', 1, 18.9, -4],
      ['meatballs', 1, 52, 41],
      ['cod-fillet', 4, 27.5, 148],
      ['pork-chops', 4, 19, 77],
      ['prawns', 1, 89, 260, { hasPrintedDate: true }],
      ['sausages', 2, 34, 14],
      ['fish-fingers', 2, 36, 380],
    ],
  },
  {
    freezerId: 'kitchen',
    compartmentId: 'middle',
    items: [
      ['green-peas', 1, 19.9, 170],
      ['broccoli', 2, 24, 250],
      ['spinach', 3, 16.5, 410],
      ['sweetcorn', 1, 21, 330],
      ['stir-fry-vegetables', 2, 29, 450],
      ['chips', 1, 32, 205],
      ['blueberries', 750, null, 215, { note: 'Picked at the cottage' }],
      ['strawberries', 500, 0.07, 160],
      ['raspberries', 250, 0.12, 181],
      ['mango', 1, 27, 95],
      ['dill', 1, 12, 0],
      ['parsley', 1, 12, 58],
    ],
  },
  {
    freezerId: 'kitchen',
    compartmentId: 'bottom',
    items: [
      ['lasagne', 4, null, 11, { label: 'Grandma’s, box 12' }],
      ['bolognese-sauce', 6, null, 63],
      ['chicken-curry', 3, null, 120, { note: 'Mild' }],
      ['tomato-soup', 2, null, -19],
      ['cinnamon-buns', 12, 3.5, 48],
      ['sourdough-bread', 1, 55, 29],
      ['tortillas', 2, 22, 110],
      ['pizza', 2, 49, 230, { hasPrintedDate: true }],
      ['ice-cream', 0.5, 96, 132],
      ['pancakes', 8, null, 1],
    ],
  },
  {
    freezerId: 'kitchen',
    compartmentId: null,
    items: [
      ['ice-lollies', 6, 6, 101],
      ['ginger', 150, 0.06, 88],
    ],
  },
  {
    freezerId: 'chest',
    compartmentId: 'left',
    items: [
      ['elk', 3.2, 180, 270, { label: 'Autumn hunt' }],
      ['minced-elk', 5, 70, 27],
      ['whole-chicken', 2, 95, 240],
      ['chicken-thighs', 2, 64, 155],
      ['leg-of-lamb', 1.8, 219, 84, { note: 'Save for Easter' }],
      ['pork-tenderloin', 2, 69, 9],
      ['pork-ribs', 1.25, 99, -33],
      ['stewing-beef', 2, 85, 290],
      ['beef-burgers', 8, 14, 52],
      ['perch', 6, null, 36],
      ['crayfish', 1, 189, 395],
      ['duck-breast', 2, 110, 140],
    ],
  },
  {
    freezerId: 'chest',
    compartmentId: 'right',
    items: [
      ['lingonberries', 1500, null, 245],
      ['blueberries', 2000, null, 222],
      ['rhubarb', 800, null, 320],
      ['chanterelles', 400, null, 210, { label: 'Bag 2 of 3' }],
      ['green-beans', 2, 23, 125],
      ['apple-sauce', 1.5, null, 265],
      ['chicken-stock', 2, null, 3],
      ['beef-stew', 5, null, 70],
      ['pea-soup', 4, null, 44],
      ['rye-bread', 2, 31, 98],
      ['puff-pastry', 1, 28, 300],
      ['butter', 3, 58, 199],
      ['apple-pie', 1, null, 150],
      ['saffron-buns', 10, 5, 56],
    ],
  },
];

interface DemoMeal extends Pick<MealPlan, 'slot' | 'title' | 'status'> {
  /** Days after the day of seeding. */
  dayOffset: number;
  isThawing?: boolean;
  quantityByFoodKey: Record<string, number>;
}

export const DEMO_MEALS: DemoMeal[] = [
  {
    dayOffset: -2,
    slot: 'dinner',
    title: 'Pizza night',
    status: 'cancelled',
    quantityByFoodKey: { pizza: 2 },
  },
  {
    dayOffset: -1,
    slot: 'dinner',
    title: 'Meatballs and mash',
    status: 'cooked',
    quantityByFoodKey: { meatballs: 1 },
  },
  {
    dayOffset: 0,
    slot: 'dinner',
    title: 'Baked salmon',
    status: 'planned',
    isThawing: true,
    quantityByFoodKey: { 'salmon-fillet': 2, broccoli: 1 },
  },
  {
    dayOffset: 1,
    slot: 'dinner',
    title: 'Tacos',
    status: 'planned',
    quantityByFoodKey: { 'minced-beef': 1, tortillas: 1 },
  },
  {
    dayOffset: 2,
    slot: 'lunch',
    title: null,
    status: 'planned',
    quantityByFoodKey: { lasagne: 2 },
  },
  {
    dayOffset: 4,
    slot: 'dinner',
    title: 'Chicken stir-fry',
    status: 'planned',
    quantityByFoodKey: { 'chicken-breast': 1, 'stir-fry-vegetables': 1 },
  },
];

/** Minimum quantities, in each food's default unit. */
export const DEMO_STOCK_MINIMUMS: Record<string, number> = {
  'minced-beef': 4,
  'green-peas': 2,
  'bread-rolls': 6,
  'chicken-breast': 2,
  blueberries: 1000,
  'fish-fingers': 1,
};
