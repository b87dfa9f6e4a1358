import { initializeApp } from 'firebase-admin/app';
import { defineBoolean, defineJsonSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from '@/functions/src/createFunctions';
import { configureStores } from '@/functions/src/stores/configureStores';
import { createStoreVerifier } from '@/functions/src/stores/createStoreVerifier';

const storeCredentials = defineJsonSecret('STORE_CREDENTIALS');
const applicationId = defineString('APPLICATION_ID', {
  description: 'The iOS bundle identifier and Android package name from app.config.ts',
});
const allowsTestPurchases = defineBoolean('ALLOW_TEST_PURCHASES', {
  default: false,
  description: 'Accept free test purchases. Enable only while a store reviews the app.',
});

initializeApp();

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
  recheckSubscriptions,
  resumeHouseholdDeletions,
} = createFunctions({
  secrets: [storeCredentials],
  purchaseVerifier: createStoreVerifier(() =>
    configureStores(storeCredentials.value(), {
      applicationId: applicationId.value(),
      allowsTestPurchases: allowsTestPurchases.value(),
    }),
  ),
});
