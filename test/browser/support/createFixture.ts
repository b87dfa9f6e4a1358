import { LIMITS } from '@/constants/limits';
import { callFunctionAs, createAccount } from '@/dev/seed/accounts';
import { readRecords, setTrialAge, updateHousehold, writeRecords } from '@/dev/seed/households';
import { seedDemoHousehold } from '@/dev/seed/seedDemoHousehold';
import { TRIAL_DAYS } from '@/lib/domain/getEntitlement';
import type { Fixture, Variant } from '@/test/browser/support/Scenario';

const NAME_SUFFIX = ' from the Saturday market, vacuum-packed in family portions';

function lengthenName(name: string, length: number): string {
  return `${name}${NAME_SUFFIX}`.slice(0, length).trim();
}

async function lengthenNames(householdId: string): Promise<void> {
  const freezers = await readRecords(householdId, 'freezers');
  const foodTypes = await readRecords(householdId, 'foodTypes');
  const items = await readRecords(householdId, 'items');
  const mealPlans = await readRecords(householdId, 'mealPlans');
  const itemEvents = await readRecords(householdId, 'itemEvents');
  const lengthenLocation = (location) => ({
    ...location,
    name: lengthenName(location.name, LIMITS.locationNameLength),
  });

  await updateHousehold(householdId, {
    name: lengthenName('The Lindqvists', LIMITS.householdNameLength),
  });
  await writeRecords(householdId, {
    freezers: freezers.map((freezer) => ({
      ...lengthenLocation(freezer),
      compartments: freezer.compartments.map(lengthenLocation),
    })),
    foodTypes: foodTypes.map((foodType) => ({
      ...foodType,
      name: lengthenName(foodType.name, LIMITS.foodNameLength),
    })),
    items: items.map((item) => ({
      ...item,
      label: item.label && lengthenName(item.label, LIMITS.labelLength),
    })),
    itemEvents: itemEvents.map((event) => ({
      ...event,
      food_name: lengthenName(event.food_name, LIMITS.foodNameLength),
    })),
    mealPlans: mealPlans.map((mealPlan) => ({
      ...mealPlan,
      title: mealPlan.title && lengthenName(mealPlan.title, LIMITS.mealTitleLength),
      lines: mealPlan.lines.map((line) => ({
        ...line,
        food_name: lengthenName(line.food_name, LIMITS.foodNameLength),
      })),
    })),
  });
}

/** Creates the variant's account and household on the emulators. */
export async function createFixture(variant: Variant): Promise<Fixture> {
  if (variant === 'signedOut') return {};
  if (variant === 'unconfirmed') return { account: await createAccount({ isConfirmed: false }) };
  if (variant === 'noHousehold') return { account: await createAccount() };
  if (variant === 'empty') {
    const account = await createAccount();
    return { account, ...(await callFunctionAs(account, 'createHousehold', { name: 'Home' })) };
  }

  const { householdId, owner, member } = await seedDemoHousehold();
  if (variant === 'longNames') await lengthenNames(householdId);
  if (variant === 'readOnly') await setTrialAge(householdId, TRIAL_DAYS + 1);
  return { householdId, account: variant === 'member' ? member : owner };
}
