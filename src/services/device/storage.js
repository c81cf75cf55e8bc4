import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// The name is part of the database path, so changing it orphans the stored data.
const DATABASE_NAME = 'gearcast';

export function createStorage() {
  return createAsyncStorage(DATABASE_NAME);
}
