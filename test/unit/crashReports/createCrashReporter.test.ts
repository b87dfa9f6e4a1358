import { createCrashReporter, MAX_REPORT_COUNT } from '@/lib/crashReports/createCrashReporter';
import { CALLABLE_SCHEMAS } from '@/lib/domain/callables';
import { BackendError } from '@/lib/services/BackendError';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

let storage;

beforeEach(() => {
  storage = createFakeStorage();
});

function startReporter(sendResponse = async () => ({})) {
  const reports = [];
  function callFunction(_name, report) {
    reports.push(report);
    return sendResponse();
  }
  const build = { platform: 'ios 26', appVersion: '1.0.0' };
  return { reports, ...createCrashReporter({ backend: { callFunction }, storage, ...build }) };
}

function flushPromises() {
  return new Promise(setImmediate);
}

test('sends the error with the messages that led to it', async () => {
  const reporter = startReporter();

  reporter.logMessage('Opened /paywall');
  reporter.recordError(new TypeError('Failed'));
  await flushPromises();

  expect(reporter.reports).toMatchObject([
    { name: 'TypeError', message: 'Failed', logs: ['Opened /paywall'], appVersion: '1.0.0' },
  ]);
});

test('keeps a report within the limits of the callable', async () => {
  const reporter = startReporter();
  const error = new Error('x'.repeat(100_000));
  error.stack = '    at saveItem (main.jsbundle:1:204)\n'.repeat(1000);

  for (let index = 0; index < 100; index++) reporter.logMessage('y'.repeat(1000));
  reporter.recordError(error);
  await flushPromises();

  expect(CALLABLE_SCHEMAS.reportCrash.input.safeParse(reporter.reports[0]).success).toBe(true);
});

test('sends a repeated error once', async () => {
  const reporter = startReporter();

  for (let index = 0; index < 3; index++) reporter.recordError(new Error('Failed'));
  await flushPromises();

  expect(reporter.reports).toHaveLength(1);
});

test('limits the reports of one process', async () => {
  const reporter = startReporter();

  for (let index = 0; index < 50; index++) reporter.recordError(new Error(`Failure ${index}`));
  await flushPromises();

  expect(reporter.reports).toHaveLength(MAX_REPORT_COUNT);
});

test.each([
  ['was offline', () => Promise.reject(new BackendError('offline')), 1],
  ['ended before the response', () => new Promise(() => {}), 1],
  ['was refused', () => Promise.reject(new BackendError('rateLimited')), 0],
  ['sent it', async () => ({}), 0],
])('the next start after a process that %s', async (_description, sendResponse, reportCount) => {
  startReporter(sendResponse).recordError(new Error('Failed'));
  await flushPromises();

  const reporter = startReporter();
  await flushPromises();

  expect(reporter.reports).toHaveLength(reportCount);
});

test('sends a report while the storage is full', async () => {
  storage.setFull(true);
  const reporter = startReporter();

  reporter.recordError(new Error('Failed'));
  await flushPromises();

  expect(reporter.reports).toHaveLength(1);
});
