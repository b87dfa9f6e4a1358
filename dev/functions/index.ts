import { initializeApp } from 'firebase-admin/app';

import { sandboxVerifier } from '@/dev/functions/sandboxVerifier';
import { createFunctions } from '@/functions/src/createFunctions';

initializeApp();

export { setTrialAge } from '@/dev/functions/setTrialAge';

// The scheduled functions are left out, because no emulator runs a schedule.
export const {
  createHousehold,
  joinHousehold,
  regenerateInvite,
  removeMember,
  leaveHousehold,
  deleteAccount,
  checkSubscription,
  getRecipes,
  getRecipe,
  reportCrash,
} = createFunctions({ purchaseVerifier: sandboxVerifier, secrets: [] });
