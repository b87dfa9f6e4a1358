import { getAuth } from 'firebase-admin/auth';

import {
  callFunction,
  createUser,
  getErrorReason,
  setUpServerEnvironment,
} from '@/test/functions/support/serverEnvironment';

setUpServerEnvironment();

const VALID_INPUTS = {
  createHousehold: { name: 'Home' },
  joinHousehold: { code: 'ABCD2345' },
  leaveHousehold: { householdId: 'home' },
  regenerateInvite: { currentCode: 'ABCD2345' },
  removeMember: { userId: 'member' },
  checkSubscription: { purchase: null },
  getRecipes: { foodTypes: [{ key: 'minced-beef', name: 'Minced beef' }] },
  getRecipe: { recipeId: 'lasagne' },
};

describe.each(Object.entries(VALID_INPUTS))('%s', (name, input) => {
  test('refuses a signed-out caller', async () => {
    expect(await getErrorReason(callFunction(name, null, input))).toBe('signInRequired');
  });

  test('refuses an unconfirmed caller', async () => {
    const user = await createUser({ isConfirmed: false });

    expect(await getErrorReason(callFunction(name, user, input))).toBe('emailNotConfirmed');
  });

  test('refuses the token of a deleted account', async () => {
    const user = await createUser();
    await getAuth().deleteUser(user.id);

    expect(await getErrorReason(callFunction(name, user, input))).toBe('signInRequired');
  });

  test('refuses the token of a disabled account', async () => {
    const user = await createUser();
    await getAuth().updateUser(user.id, { disabled: true });

    expect(await getErrorReason(callFunction(name, user, input))).toBe('signInRequired');
  });

  test.each([null, {}])('refuses the input %j', async (invalidInput) => {
    expect(await getErrorReason(callFunction(name, await createUser(), invalidInput))).toBe(
      'invalidInput',
    );
  });
});

test.each(['regenerateInvite', 'removeMember', 'checkSubscription', 'getRecipes', 'getRecipe'])(
  '%s refuses a caller without a household',
  async (name) => {
    expect(await getErrorReason(callFunction(name, await createUser(), VALID_INPUTS[name]))).toBe(
      'notMember',
    );
  },
);
