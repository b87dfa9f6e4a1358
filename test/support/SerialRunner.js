const { default: TestRunner } = require('jest-runner');

/**
 * Runs a project's files one at a time, apart from the other projects. Concurrent transactions
 * that query one collection wait for each other's locks in the Firestore emulator, and time out.
 */
module.exports = class SerialRunner extends TestRunner {
  runTests(tests, watcher, options) {
    return super.runTests(tests, watcher, { ...options, serial: true });
  }
};
