import { createHousehold } from '@/functions/src/callables/createHousehold';
import { deleteAccount } from '@/functions/src/callables/deleteAccount';
import { joinHousehold } from '@/functions/src/callables/joinHousehold';
import { leaveHousehold } from '@/functions/src/callables/leaveHousehold';
import { regenerateInvite } from '@/functions/src/callables/regenerateInvite';
import { removeMember } from '@/functions/src/callables/removeMember';
import { reportCrash } from '@/functions/src/callables/reportCrash';

export function createFunctions() {
  return {
    createHousehold,
    joinHousehold,
    regenerateInvite,
    removeMember,
    leaveHousehold,
    deleteAccount,
    reportCrash,
  };
}
