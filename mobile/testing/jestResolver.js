const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const GESTURE_HANDLER = 'react-native-gesture-handler';

/**
 * Resolves gesture-handler by its `react-native` field, as Metro does. In its CommonJS build the
 * worklets Babel plugin does not recognise the gesture callbacks.
 */
module.exports = function resolveModule(request, options) {
  if (!request.startsWith(GESTURE_HANDLER)) return resolveWithWorklets(request, options);
  const packageFilter = (manifest) => ({ ...manifest, main: manifest['react-native'] });
  return resolveWithWorklets(request, { ...options, packageFilter });
};
