import predefinedFoods from '@/functions/data/food-types.json';
import { getEntitlement } from '@/lib/domain/getEntitlement';
import { foodTypeSchema } from '@/lib/domain/records/foodType';
import { freezerSchema } from '@/lib/domain/records/freezer';
import { householdSchema } from '@/lib/domain/records/household';
import { userProfileSchema } from '@/lib/domain/records/userProfile';
import {
  callFunction,
  createUser,
  getErrorReason,
  listDocuments,
  readDocument,
  readHousehold,
  readProfile,
  seedHousehold,
  setUpServerEnvironment,
} from '@/test/functions/support/serverEnvironment';

setUpServerEnvironment();

describe('a new household', () => {
  let owner;
  let id;

  beforeEach(async () => {
    owner ??= await createUser({ localPart: 'alex.berg' });
    id ??= (await callFunction('createHousehold', owner, { name: ' Home ' })).householdId;
  });

  test('has the trimmed name, the default currency and an invite code', async () => {
    expect(householdSchema.strict().parse(await readHousehold({ id }))).toMatchObject({
      name: 'Home',
      currency: 'SEK',
      invite_code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{8}$/),
    });
  });

  test('has a trial with 30 days left', async () => {
    expect(getEntitlement(await readHousehold({ id }), Date.now())).toMatchObject({
      status: 'trial',
      daysLeft: 30,
    });
  });

  test('has its creator as the owner, named after the e-mail address', async () => {
    expect(userProfileSchema.strict().parse(await readProfile(owner))).toMatchObject({
      household_id: id,
      role: 'owner',
      display_name: 'alex.berg',
    });
  });

  test('has one freezer', async () => {
    const freezers = await listDocuments(`households/${id}/freezers`);

    expect(freezerSchema.strict().array().parse(freezers)).toMatchObject([
      { name: 'Freezer', version: 1 },
    ]);
  });

  test('has every predefined food', async () => {
    const foodTypes = foodTypeSchema
      .strict()
      .array()
      .parse(await listDocuments(`households/${id}/foodTypes`));

    expect(foodTypes.map(({ key }) => key).sort()).toEqual(
      predefinedFoods.map(({ key }) => key).sort(),
    );
  });

  test('stores the defaults of a food under its key', async () => {
    expect(await readDocument(`households/${id}/foodTypes/minced-beef`)).toMatchObject({
      is_predefined: true,
      default_storage_months: 4,
      predefined_name: 'Minced beef',
      predefined_unit: 'pack',
    });
  });

  test('starts at sync version 1', async () => {
    expect(await readDocument(`households/${id}/sync/state`)).toEqual({ version: 1 });
  });
});

test('creates one household for two parallel calls', async () => {
  const user = await createUser();

  const results = await Promise.all(
    [1, 2].map(() => callFunction('createHousehold', user, { name: 'Twice' })),
  );

  const households = (await listDocuments('households')).filter(({ name }) => name === 'Twice');
  expect(households).toHaveLength(1);
  expect(results).toEqual([{ householdId: households[0].id }, { householdId: households[0].id }]);
});

test('refuses a member of another household', async () => {
  const { members } = await seedHousehold({ memberCount: 1 });

  const request = callFunction('createHousehold', members[0], { name: 'Home' });

  expect(await getErrorReason(request)).toBe('alreadyInHousehold');
});

test.each(['', '   ', 'x'.repeat(41)])('refuses the name "%s"', async (name) => {
  expect(await getErrorReason(callFunction('createHousehold', await createUser(), { name }))).toBe(
    'invalidInput',
  );
});
