import { createHousehold } from '@/functions/src/callables/createHousehold';
import { defineCheckSubscription } from '@/functions/src/callables/defineCheckSubscription';
import { deleteAccount } from '@/functions/src/callables/deleteAccount';
import { getRecipe } from '@/functions/src/callables/getRecipe';
import { getRecipes } from '@/functions/src/callables/getRecipes';
import { joinHousehold } from '@/functions/src/callables/joinHousehold';
import { leaveHousehold } from '@/functions/src/callables/leaveHousehold';
import { regenerateInvite } from '@/functions/src/callables/regenerateInvite';
import { removeMember } from '@/functions/src/callables/removeMember';
import { reportCrash } from '@/functions/src/callables/reportCrash';
import type { Dependencies } from '@/functions/src/Dependencies';
import { defineRecheckSubscriptions } from '@/functions/src/scheduled/defineRecheckSubscriptions';
import { resumeHouseholdDeletions } from '@/functions/src/scheduled/resumeHouseholdDeletions';

/** Returns every function by the name under which an entry point exports it. */
export function createFunctions(dependencies: Dependencies) {
  return {
    createHousehold,
    joinHousehold,
    regenerateInvite,
    removeMember,
    leaveHousehold,
    deleteAccount,
    checkSubscription: defineCheckSubscription(dependencies),
    getRecipes,
    getRecipe,
    reportCrash,
    recheckSubscriptions: defineRecheckSubscriptions(dependencies),
    resumeHouseholdDeletions,
  };
}
