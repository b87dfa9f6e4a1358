import { logger } from 'firebase-functions';

import { findActiveUser } from '@/functions/src/requests/authentication';
import { defineCallable } from '@/functions/src/requests/defineCallable';
import { consumeRateLimit } from '@/functions/src/requests/rateLimits';
import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';

/** The app can crash before sign-in. Those reports share one rate limit. */
const SIGNED_OUT_RATE_LIMIT_ID = 'signed-out';
/** The look-ahead excludes stack frames, such as `render@main.jsbundle:1:2345`. */
const EMAIL_ADDRESS_PATTERN = /[^\s@]+@[^\s@/:]+\.[a-z]{2,}(?!\.?\w|:\d)/gi;

function redactEmailAddresses(text: string): string {
  return text.replace(EMAIL_ADDRESS_PATTERN, '[email]');
}

export const reportCrash = defineCallable(CALLABLE_SCHEMAS.reportCrash, async (report, auth) => {
  const user = auth && (await findActiveUser(auth.uid));
  await consumeRateLimit(user?.uid ?? SIGNED_OUT_RATE_LIMIT_ID, 'crash_reports');

  logger.write({
    severity: 'ERROR',
    message: 'App crash report',
    report: {
      ...report,
      message: redactEmailAddresses(report.message),
      stack: redactEmailAddresses(report.stack),
      logs: report.logs.map(redactEmailAddresses),
    },
  });
  return {};
});
