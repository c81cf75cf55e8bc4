/**
 * Browser storage, separate for each scenario. A scenario with sample data lasts as long as the
 * tab, so a new tab resets it. In `createStoredData`'s result, a string is stored verbatim.
 */
export async function createStorage(scenarioName, createStoredData) {
  const browserStorage = createStoredData ? sessionStorage : localStorage;
  const itemName = `gearcast-${scenarioName}`;

  function readRawValues() {
    return JSON.parse(browserStorage.getItem(itemName)) ?? {};
  }

  async function getMany(keys) {
    const rawValues = readRawValues();
    return Object.fromEntries(keys.map(key => [key, rawValues[key] ?? null]));
  }

  async function setMany(entries) {
    browserStorage.setItem(itemName, JSON.stringify({ ...readRawValues(), ...entries }));
  }

  if (createStoredData && browserStorage.getItem(itemName) === null) {
    for (const [key, value] of Object.entries(await createStoredData())) {
      await setMany({ [key]: typeof value === 'string' ? value : JSON.stringify(value) });
    }
  }
  return { getMany, setMany };
}
