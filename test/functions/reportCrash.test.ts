import { HOURLY_LIMITS } from '@/functions/src/requests/rateLimits';
import { CRASH_REPORT_LIMITS } from '@/lib/domain/callables';
import {
  callFunction,
  createUser,
  getErrorReason,
  listLogEntries,
  readDocument,
  setUpServerEnvironment,
} from '@/test/functions/support/serverEnvironment';

setUpServerEnvironment();

const REPORT = {
  name: 'TypeError',
  message: 'item is undefined',
  stack: 'renderRow@main.jsbundle:1:2345',
  logs: ['Opened the inventory'],
  platform: 'ios',
  appVersion: '1.0.0',
};

function reportCrash(user, fields) {
  return callFunction('reportCrash', user, { ...REPORT, ...fields });
}

test('logs the report and nothing about its sender', async () => {
  await reportCrash(await createUser());

  expect(listLogEntries()).toEqual([
    { severity: 'ERROR', message: 'App crash report', report: REPORT },
  ]);
});

test('accepts a report from a signed-out user', async () => {
  await reportCrash(null);

  expect(listLogEntries()).toHaveLength(1);
});

test('redacts e-mail addresses', async () => {
  await reportCrash(null, {
    message: 'No user alex@example.co.uk: retry',
    logs: ['kim@example.com'],
  });

  expect(listLogEntries()[0].report).toMatchObject({
    message: 'No user [email]: retry',
    logs: ['[email]'],
  });
});

test.each([
  ['message', 'x'.repeat(CRASH_REPORT_LIMITS.messageLength + 1)],
  ['stack', 'x'.repeat(CRASH_REPORT_LIMITS.stackLength + 1)],
  ['logs', Array(CRASH_REPORT_LIMITS.logCount + 1).fill('x')],
])('refuses a report with oversized %s', async (field, value) => {
  expect(await getErrorReason(reportCrash(null, { [field]: value }))).toBe('invalidInput');
});

test('limits the reports in an hour', async () => {
  const user = await createUser();
  for (let index = 0; index < HOURLY_LIMITS.crash_reports; index += 1) await reportCrash(user);

  expect(await getErrorReason(reportCrash(user))).toBe('rateLimited');
});

test('stores nothing under the id of a deleted account', async () => {
  const user = await createUser();
  await callFunction('deleteAccount', user);

  await reportCrash(user);

  expect(await readDocument(`rateLimits/${user.id}`)).toBeUndefined();
});
