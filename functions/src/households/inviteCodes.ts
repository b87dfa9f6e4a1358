import { randomInt } from 'node:crypto';

import { getCollection } from '@/functions/src/database';
import { INVITE_CODE_LENGTH } from '@/lib/domain/callables';

/** Omits 0, O, 1 and I, which are easy to confuse. */
const INVITE_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export async function findHouseholdIdByInviteCode(code: string): Promise<string | undefined> {
  const matches = await getCollection('households').where('invite_code', '==', code).limit(1).get();
  return matches.docs[0]?.id;
}

export async function generateInviteCode(): Promise<string> {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  return (await findHouseholdIdByInviteCode(code)) ? generateInviteCode() : code;
}
