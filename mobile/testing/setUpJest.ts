import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

// Each library's own stand-in for its native module.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 20_000 });

const IGNORED_WARNING_PATTERNS = [
  // Lists and toasts update on real timers, which can fire between two steps of a test.
  /not wrapped in act/,
  // react-native-dropdown-picker imports it for a modal mode that the app does not use.
  /SafeAreaView has been deprecated/,
];

// Any other warning from React or React Native fails the test that caused it.
const warnings = [];
for (const method of ['warn', 'error']) {
  console[method] = (...parameters) => {
    const warning = format(...parameters);
    if (!IGNORED_WARNING_PATTERNS.some((pattern) => pattern.test(warning))) warnings.push(warning);
  };
}
afterEach(() => expect(warnings.splice(0)).toEqual([]));
