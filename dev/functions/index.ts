import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from '@/functions/src/createFunctions';

initializeApp();

export const {
  createHousehold,
  joinHousehold,
  regenerateInvite,
  removeMember,
  leaveHousehold,
  deleteAccount,
  reportCrash,
} = createFunctions();
