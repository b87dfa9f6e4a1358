const { resolver: reactNativeResolverPath } = require('jest-expo/jest-preset');
const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

const resolveReactNativeModule = require(reactNativeResolverPath);

// Firestore's React Native build needs XMLHttpRequest, which Node lacks. Only Auth keeps its React
// Native build, which alone exports getReactNativePersistence. firebase-admin loads uuid and jose.
const NODE_BUILD_PATTERN = /^(firebase\/|@firebase\/(?!auth$)|uuid$|jose$)/;

module.exports = (request, options) => {
  if (NODE_BUILD_PATTERN.test(request)) {
    return options.defaultResolver(request, { ...options, conditions: ['node', 'require'] });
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
