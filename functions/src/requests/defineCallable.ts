import { type CallableOptions, onCall } from 'firebase-functions/https';
import { z } from 'zod';

import type { RequestAuth } from '@/functions/src/requests/authentication';
import { createCallableError } from '@/functions/src/requests/createCallableError';
import { FUNCTIONS_REGION } from '@/lib/domain/callables';

/** Creates a callable whose handler receives only input that `schemas.input` accepts. */
export function defineCallable<Input, Output>(
  schemas: { input: z.ZodType<Input>; output: z.ZodType<Output> },
  handleRequest: (input: Input, auth: RequestAuth) => Promise<NoInfer<Output>>,
  options: CallableOptions = {},
) {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async ({ data, auth }) => {
    const input = schemas.input.safeParse(data);
    if (!input.success) throw createCallableError('invalidInput', z.prettifyError(input.error));
    return handleRequest(input.data, auth);
  });
}
