/**
 * Browser storage, separate for each scenario. A scenario with sample data lasts as long as the
 * tab, so a new tab resets it. In `createStoredData`'s result, a string is stored verbatim.
 */
export async function createStorage(scenarioName, createStoredData) {
  const browserStorage = createStoredData ? sessionStorage : localStorage;
  const readValue = key => browserStorage.getItem(`${scenarioName}/${key}`);
  const writeValue = (key, text) => browserStorage.setItem(`${scenarioName}/${key}`, text);

  if (createStoredData && readValue('gear') === null) {
    for (const [key, value] of Object.entries(await createStoredData())) {
      writeValue(key, typeof value === 'string' ? value : JSON.stringify(value));
    }
  }

  return {
    getMany: async keys => Object.fromEntries(keys.map(key => [key, readValue(key)])),
    setMany: async entries => Object.entries(entries).forEach(entry => writeValue(...entry)),
  };
}
