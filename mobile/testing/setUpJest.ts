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

// Lists and toasts update on real timers, which can fire between two steps of a test.
const TIMER_WARNING_PATTERN = /not wrapped in act/;

// Any other warning from React or React Native fails the test that caused it.
const warnings = [];
for (const method of ['warn', 'error']) {
  console[method] = (...parameters) => warnings.push(format(...parameters));
}
afterEach(() => {
  expect(warnings.splice(0).filter((warning) => !TIMER_WARNING_PATTERN.test(warning))).toEqual([]);
});
