const { resolver: reactNativeResolverPath } = require('jest-expo/jest-preset');
const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

const resolveReactNativeModule = require(reactNativeResolverPath);

// Firestore's React Native build needs XMLHttpRequest, which Node lacks. Only Auth keeps its React
// Native build, which alone exports getReactNativePersistence. firebase-admin loads uuid and jose.
const NODE_BUILD_PATTERN = /^(firebase\/|@firebase\/(?!auth$)|uuid$|jose$)/;

// As in Metro, this package resolves to its source, in which Babel can find the worklets.
const SOURCE_BUILD_PATTERN = /^react-native-gesture-handler(\/jest-utils)?$/;

module.exports = (request, options) => {
  if (NODE_BUILD_PATTERN.test(request)) {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'require'] });
  }
  if (SOURCE_BUILD_PATTERN.test(request)) {
    const packageFilter = (manifest) => ({ ...manifest, main: manifest['react-native'] });
    return options.defaultResolver(request, { ...options, packageFilter });
  }
  return resolveWorkletsModule(request, {
    ...options,
    defaultResolver: (moduleName, workletsOptions) =>
      resolveReactNativeModule(moduleName, {
        ...workletsOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
};
