import { configure } from '@testing-library/react-native';

// Screens wait for a real server and database, on a machine that may be busy.
configure({ asyncUtilTimeout: Number(process.env.WAIT_MS ?? 20_000) });

function leaveOut(level, words) {
  const print = console[level];
  console[level] = (message, ...details) =>
    String(message).includes(words) || print(message, ...details);
}

// Answers from the real server arrive whenever they do, which no `act` could wrap.
leaveOut('error', 'was not wrapped in act');
// A sheet looks for its scroll view's native handle, and there is none under Jest.
leaveOut('warn', 'scrollable node handle');

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out under Jest, and a list with no height draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(72),
  };
});
