const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Their CommonJS builds make worklets capture whole modules, so Jest reads the source, as Metro does. */
const SOURCE_PACKAGES = /@gorhom|react-native-gesture-handler|react-native-reorderable-list/;

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: (manifest, manifestPath) =>
      SOURCE_PACKAGES.test(manifestPath) && manifest['react-native']
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });
