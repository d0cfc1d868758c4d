const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Prefers a package's `react-native` entry, as Metro does. Worklets compile only from that one. */
module.exports = function resolveModule(request, options) {
  return resolveWorklets(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
};
