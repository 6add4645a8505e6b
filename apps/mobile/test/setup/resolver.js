const resolveReactNative = require("@react-native/jest-preset/jest/resolver");
const resolveWorklets = require("react-native-worklets/jest/resolver");

// Jest accepts one resolver, and React Native and Worklets each require their own.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    defaultResolver: (path, workletsOptions) =>
      resolveReactNative(path, { ...workletsOptions, defaultResolver: options.defaultResolver }),
  });
