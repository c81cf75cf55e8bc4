import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

test('values are written to the gearcast database', async () => {
  await createStorage().setMany({ gear: '[]' });

  expect(await createAsyncStorage('gearcast').getItem('gear')).toBe('[]');
});
