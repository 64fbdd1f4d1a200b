const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Jest runs CommonJS, which these packages ship only in their Node builds. */
const NODE_BUILD_PATTERN = /^(@firebase\/|firebase\/|lucide-react-native|react-error-boundary)/;

module.exports = (request, options) => {
  const {defaultResolver} = options;
  if (NODE_BUILD_PATTERN.test(request)) {
    return defaultResolver(request, {...options, conditions: ['node', 'require', 'default']});
  }
  return resolveWorklets(request, {
    ...options,
    defaultResolver: (name, nestedOptions) => resolveReactNative(name, {...nestedOptions, defaultResolver}),
  });
};
