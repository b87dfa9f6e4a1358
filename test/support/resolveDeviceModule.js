/** Selects Auth's React Native build, which alone exports getReactNativePersistence. */
module.exports = (request, options) =>
  options.defaultResolver(
    request,
    request === '@firebase/auth' ? { ...options, conditions: ['react-native'] } : options,
  );
