import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-draggable-flatlist calls this deprecated React Native API.
const LIBRARY_WARNING = 'InteractionManager has been deprecated';

// Any other console warning or error fails the test that caused it.
let consoleMessages;

beforeEach(() => {
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      consoleMessages.push(format(...args));
    });
  }
});

afterEach(() => {
  expect(consoleMessages.filter(message => !message.startsWith(LIBRARY_WARNING))).toEqual([]);
});
