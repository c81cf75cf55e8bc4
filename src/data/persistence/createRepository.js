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

  function enqueueWrite(runWrite) {
    const write = writeQueue.then(runWrite);
    // The caller handles a rejection; it must not block later writes.
    writeQueue = write.catch(() => {});
    return write;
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
   * Writes each value that differs from its last successful write, so a change whose write failed
   * is part of the next one. The write is atomic, so an invalid stored value is never overwritten
   * without its copy in `quarantine`.
   */
  function writeRiderData(riderData, quarantine) {
    return enqueueWrite(() => writeChangedValues({ ...riderData, quarantine }));
  }

  /** Leaves `formatVersion` as it is, because that describes the stored rider data. */
  function writeForecasts(forecasts) {
    return enqueueWrite(() => storage.setMany({ forecasts: JSON.stringify(forecasts) }));
  }

  return { readData, writeRiderData, writeForecasts };
}
