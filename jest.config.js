const { availableParallelism } = require('node:os');

const expoPreset = require('jest-expo/jest-preset');

// A zone with daylight saving time exposes date arithmetic that is only right in UTC.
process.env.TZ = 'Europe/Stockholm';

const setupFiles = ['<rootDir>/test/support/setupEmulatorEnvironment.ts'];
const retrySetupFile = '<rootDir>/test/support/retryEmulatorTests.ts';
const modulePathIgnorePatterns = ['<rootDir>/(dev/)?(functions/)?(build|dist)/'];

function createNodeProject(name) {
  return {
    displayName: name,
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    transform: { '\\.ts$': '<rootDir>/test/support/esbuildTransformer.js' },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns,
    setupFiles,
  };
}

function createEmulatorProject(name) {
  return { ...createNodeProject(name), setupFilesAfterEnv: [retrySetupFile] };
}

function createScreenProject(platform, testPatterns) {
  return {
    displayName: `screens-${platform}`,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/test/screens/${pattern}.test.tsx`),
    // FlashList ships ES modules, so it joins the packages that the preset lets Babel transform.
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|'),
    ),
    testEnvironment: '<rootDir>/test/support/ScreenEnvironment.js',
    resolver: '<rootDir>/test/support/resolveScreenModule.js',
    modulePathIgnorePatterns,
    setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreens.ts', retrySetupFile],
  };
}

module.exports = {
  // On a cold cache, a file's first screen test waits for Babel to compile the routes.
  testTimeout: 180_000,
  // The default leaves one core free, which on two cores runs the suites one at a time.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    createNodeProject('unit'),
    ...['rules', 'browser'].map(createEmulatorProject),
    { ...createEmulatorProject('functions'), runner: '<rootDir>/test/support/SerialRunner.js' },
    { ...createNodeProject('sync'), resolver: '<rootDir>/test/support/resolveDeviceModule.js' },
    createScreenProject('ios', ['**/*']),
    // The other screen tests run the same code on both platforms, and would double the run time.
    createScreenProject('android', [
      'acceptance/*',
      'designSystem/*',
      'notifications',
      'subscription',
    ]),
  ],
};
