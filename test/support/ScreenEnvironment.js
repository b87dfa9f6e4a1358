const { TestEnvironment } = require('jest-environment-node');

/** React Native's test environment, which also keeps Node's `fetch` before Expo replaces it. */
module.exports = class ScreenEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    this.global.nodeGlobals = { fetch, URL, URLSearchParams, TextDecoder };
  }
};
