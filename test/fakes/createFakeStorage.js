/** In-memory storage that starts with `storedData`. `rawValues` is its current JSON text. */
export function createFakeStorage(storedData = {}) {
  const rawValues = Object.fromEntries(
    Object.entries(storedData).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  return {
    rawValues,
    getMany: jest.fn(async keys =>
      Object.fromEntries(keys.map(key => [key, rawValues[key] ?? null])),
    ),
    setMany: jest.fn(async entries => {
      Object.assign(rawValues, entries);
    }),
    readStoredValue: key => JSON.parse(rawValues[key] ?? 'null'),
  };
}
