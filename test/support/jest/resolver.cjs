const resolveWorklets = require('react-native-worklets/jest/resolver.js');

// Reads a package.json as Metro does.
function packageFilter(manifest) {
  if (manifest.name === 'react-native') return { ...manifest, exports: undefined };
  const phoneEntry = manifest['react-native'];
  return typeof phoneEntry === 'string' ? { ...manifest, main: phoneEntry } : manifest;
}

module.exports = (request, options) => resolveWorklets(request, { ...options, packageFilter });
