import { reportUnhandledErrors } from '@/lib/crashReports/reportUnhandledErrors';
import { createFakeCrashReporter } from '@/test/fakes/createFakeCrashReporter';

const error = new Error('Failed');

function installHandlers() {
  const defaultHandler = jest.fn();
  const setGlobalHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => defaultHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
  const crashReporter = createFakeCrashReporter();
  reportUnhandledErrors(crashReporter);
  const [[handleError]] = setGlobalHandler.mock.calls;
  const [[{ onUnhandled }]] = enablePromiseRejectionTracker.mock.calls;
  return { crashReporter, defaultHandler, handleError, onUnhandled };
}

test('records a fatal error before the default handler ends the app', () => {
  jest.useFakeTimers();
  const { crashReporter, defaultHandler, handleError } = installHandlers();

  handleError(error, true);

  expect(crashReporter.errors).toEqual([error]);
  expect(defaultHandler).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('records an unhandled rejection', () => {
  const { crashReporter, onUnhandled } = installHandlers();

  onUnhandled(1, error);

  expect(crashReporter.errors).toEqual([error]);
});
