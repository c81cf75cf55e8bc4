import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A console warning or error fails the test that caused it.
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
  expect(consoleMessages).toEqual([]);
});
