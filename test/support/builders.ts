import { MILLISECONDS_PER_DAY } from '@/lib/domain/dates';
import { COLLECTION_NAMES } from '@/lib/domain/records/householdData';
import type { UserProfile } from '@/lib/domain/records/userProfile';

const METADATA = { version: 1, is_deleted: false, updated_at: 1000, updated_by: 'owner' };

export function buildList<Element>(length: number, buildElement: (index: number) => Element) {
  return Array.from({ length }, (_, index) => buildElement(index));
}

export function buildHousehold({ trialAgeDays = 0, ...overrides } = {}) {
  return {
    id: 'home',
    name: 'Home',
    currency: 'SEK',
    invite_code: 'ABCD2345',
    trial_started_at: Math.round(Date.now() - trialAgeDays * MILLISECONDS_PER_DAY),
    subscription_status: 'trial',
    subscription_expires_at: null,
    ...overrides,
  };
}

export function buildProfile({ id, household_id, role, ...overrides }: Partial<UserProfile>) {
  return {
    id,
    email: `${id}@example.com`,
    email_confirmed: true,
    display_name: 'Alex',
    household_id,
    role: household_id && role,
    joined_at: household_id && 1000,
    created_at: 1000,
    ...overrides,
  };
}

export function buildFreezer(overrides = {}) {
  const compartments = [{ id: 'top', name: 'Top' }];
  return { ...METADATA, id: 'chest', name: 'Chest', sort: 0, compartments, ...overrides };
}

export function buildFoodType(overrides = {}) {
  return {
    ...METADATA,
    id: 'minced-beef',
    name: 'Minced beef',
    storage_months: 4,
    default_unit: 'pack',
    category: 'meat',
    is_predefined: false,
    key: null,
    aliases: [],
    artwork_id: null,
    default_storage_months: null,
    predefined_name: null,
    predefined_unit: null,
    ...overrides,
  };
}

export function buildFoodReference(overrides = {}) {
  return {
    id: 'minced-beef',
    name: 'Minced beef',
    storage_months: 4,
    default_unit: 'pack',
    category: 'meat',
    ...overrides,
  };
}

export function buildItemFields(overrides = {}) {
  return {
    food_type_id: 'minced-beef',
    freezer_id: 'chest',
    compartment_id: 'top',
    quantity: 2,
    unit: 'pack',
    unit_price: null,
    frozen_on: '2027-01-10',
    best_before_override: null,
    label: null,
    note: null,
    ...overrides,
  };
}

export function buildItem(overrides = {}) {
  return { ...METADATA, id: 'beef', ...buildItemFields(), ...overrides };
}

export function buildMealLine(overrides = {}) {
  return {
    item_id: 'beef',
    quantity: 1,
    unit: 'pack',
    food_type_id: 'minced-beef',
    food_name: 'Minced beef',
    ...overrides,
  };
}

export function buildMealPlanFields(overrides = {}) {
  return {
    date: '2027-01-11',
    slot: 'dinner',
    title: null,
    lead_hours: 24,
    recipe_id: null,
    recipe_title: null,
    ...overrides,
  };
}

export function buildMealPlan(overrides = {}) {
  return {
    ...METADATA,
    id: 'monday',
    ...buildMealPlanFields(),
    status: 'planned',
    taken_out_at: null,
    lines: [buildMealLine()],
    ...overrides,
  };
}

export function buildStockRule(overrides = {}) {
  return {
    ...METADATA,
    id: 'beef-rule',
    food_type_id: 'minced-beef',
    min_quantity: 2,
    unit: 'pack',
    ...overrides,
  };
}

export function buildItemEvent(overrides = {}) {
  return {
    ...METADATA,
    id: 'event',
    type: 'taken_out',
    item_id: 'beef',
    item: buildItemFields(),
    food_name: 'Minced beef',
    quantity_delta: -1,
    occurred_at: 1000,
    author_id: 'owner',
    is_undone: false,
    meal_plan_id: null,
    destination: null,
    plan_reductions: [],
    ...overrides,
  };
}

/** Takes arrays of records. The default freezer and food are those of `buildItem`. */
export function buildHouseholdData(records = {}) {
  const collections: Record<string, { id: string }[]> = {
    freezers: [buildFreezer()],
    foodTypes: [buildFoodType()],
    ...records,
  };
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      new Map((collections[name] ?? []).map((record) => [record.id, record])),
    ]),
  );
}
