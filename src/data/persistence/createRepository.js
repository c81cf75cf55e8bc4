import { parseStoredData } from './parseStoredData';

const FORMAT_VERSION = 1;
const DATA_KEYS = ['locations', 'gear', 'checklist', 'settings', 'quarantine', 'forecasts'];

/** Reads and writes the versioned JSON values in `storage`. See docs/data-and-privacy.md. */
export function createRepository(storage) {
  const writtenValues = {};
  let writeQueue = Promise.resolve();

  /** Resolves with the result of `parseStoredData`, or with null if the format is newer. */
  async function readData(defaultSettings) {
    const rawValues = await storage.getMany(['formatVersion', ...DATA_KEYS]);
    const isNewerFormat = Number(rawValues.formatVersion) > FORMAT_VERSION;
    return isNewerFormat ? null : parseStoredData(rawValues, defaultSettings);
  }

  async function writeChangedValues(values) {
    const changedEntries = Object.entries(values).filter(
      ([key, value]) => value !== writtenValues[key],
    );
    if (changedEntries.length === 0) {
      return;
    }
    await storage.setMany({
      formatVersion: String(FORMAT_VERSION),
      ...Object.fromEntries(changedEntries.map(([key, value]) => [key, JSON.stringify(value)])),
    });
    Object.assign(writtenValues, values);
  }

  /**
   * Atomically writes each of `values` that differs from its last successful write, so a change
   * whose write failed is part of the next one. Writes run in call order.
   */
  function writeData(values) {
    const write = writeQueue.then(() => writeChangedValues(values));
    // The caller handles a rejection; it must not block later writes.
    writeQueue = write.catch(() => {});
    return write;
  }

  return { readData, writeData };
}
