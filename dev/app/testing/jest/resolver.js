const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Jest runs CommonJS, which these packages ship only in their Node builds. */
const NODE_BUILD_PATTERN = /^(@firebase\/|firebase\/|react-error-boundary)/;

function resolveModule(request, options) {
  const {defaultResolver} = options;
  // The browser build talks WebChannel, as the phone does. The Node build talks gRPC, whose streams the emulator corrupts:
  // https://github.com/firebase/firebase-tools/issues/8654
  if (request === '@firebase/firestore')
    return defaultResolver(request, {...options, conditions: ['browser', 'require']});
  if (NODE_BUILD_PATTERN.test(request)) {
    return defaultResolver(request, {...options, conditions: ['node', 'require', 'default']});
  }
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (name, nestedOptions) => resolveReactNative(name, {...nestedOptions, defaultResolver}),
  });
}

// Jest keeps resolutions for one test file. This map keeps those of node_modules for all of a worker's files.
const pathsByRequest = new Map();

module.exports = (request, options) => {
  if (!options.basedir.includes('node_modules')) return resolveModule(request, options);
  const key = [request, options.basedir, options.conditions].join('\0');
  if (!pathsByRequest.has(key)) pathsByRequest.set(key, resolveModule(request, options));
  return pathsByRequest.get(key);
};
