import { z } from 'zod';

import {
  getRecipeInputSchema,
  getRecipeOutputSchema,
  getRecipesInputSchema,
  getRecipesOutputSchema,
} from '@/lib/domain/recipe';
import { idSchema, timestampSchema } from '@/lib/domain/records/fields';
import { householdNameSchema, householdSchema } from '@/lib/domain/records/household';

export const FUNCTIONS_REGION = 'europe-west1';
export const INVITE_CODE_LENGTH = 8;

export const inviteCodeSchema = z
  .string()
  .transform((code) => code.replace(/\s/g, '').toUpperCase())
  .pipe(z.string().length(INVITE_CODE_LENGTH, `The code has ${INVITE_CODE_LENGTH} characters.`));

/** `token` is the App Store transaction id or the Google Play purchase token. */
const purchaseProofSchema = z.object({
  store: z.enum(['app_store', 'google_play']),
  token: z.string().min(1).max(4096),
});
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;

export const CRASH_REPORT_LIMITS = { messageLength: 300, stackLength: 4000, logCount: 20 } as const;

const crashMessageSchema = z.string().max(CRASH_REPORT_LIMITS.messageLength);
const emptySchema = z.object({});
const householdIdSchema = z.object({ householdId: idSchema });

/** The input and output of each callable, shared by the app and the server. */
export const CALLABLE_SCHEMAS = {
  createHousehold: { input: z.object({ name: householdNameSchema }), output: householdIdSchema },
  joinHousehold: { input: z.object({ code: inviteCodeSchema }), output: householdIdSchema },
  regenerateInvite: {
    // Naming the code to replace makes a repeated call replace nothing.
    input: z.object({ currentCode: inviteCodeSchema }),
    output: z.object({ inviteCode: z.string() }),
  },
  removeMember: { input: z.object({ userId: idSchema }), output: emptySchema },
  leaveHousehold: { input: householdIdSchema, output: emptySchema },
  deleteAccount: { input: emptySchema, output: emptySchema },
  checkSubscription: {
    // Without a purchase, the server rechecks the one that it has stored.
    input: z.object({ purchase: purchaseProofSchema.nullable() }),
    output: z.object({
      status: householdSchema.shape.subscription_status,
      expiresAt: timestampSchema.nullable(),
    }),
  },
  getRecipes: { input: getRecipesInputSchema, output: getRecipesOutputSchema },
  getRecipe: { input: getRecipeInputSchema, output: getRecipeOutputSchema },
  reportCrash: {
    input: z.object({
      name: crashMessageSchema,
      message: crashMessageSchema,
      stack: z.string().max(CRASH_REPORT_LIMITS.stackLength),
      logs: z.array(crashMessageSchema).max(CRASH_REPORT_LIMITS.logCount),
      platform: z.string().max(40),
      appVersion: z.string().max(40),
    }),
    output: emptySchema,
  },
};

export type CallableName = keyof typeof CALLABLE_SCHEMAS;
export type CallableInput<Name extends CallableName> = z.infer<
  (typeof CALLABLE_SCHEMAS)[Name]['input']
>;
export type CallableOutput<Name extends CallableName> = z.infer<
  (typeof CALLABLE_SCHEMAS)[Name]['output']
>;

/** Sent as `details.reason`, since an error's code and message do not identify its cause. */
export const callableErrorReasonSchema = z.enum([
  'invalidInput',
  'signInRequired',
  'recentSignInRequired',
  'emailNotConfirmed',
  'notMember',
  'notOwner',
  'alreadyInHousehold',
  'codeNotFound',
  'householdFull',
  'rateLimited',
  'purchaseNotValid',
  'purchaseInUse',
  'storeUnavailable',
]);
export type CallableErrorReason = z.infer<typeof callableErrorReasonSchema>;
