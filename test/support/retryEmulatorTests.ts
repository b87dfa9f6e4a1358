// The Firestore emulator fails an unrelated write with "call already cancelled" when another test's
// listener disconnects during it. The error of each failed attempt is still printed.
jest.retryTimes(2, { logErrorsBeforeRetry: true });
