import { createFakeFile, createFakeFileTransfer } from './fakes/createFakeFileTransfer';
import backupV1 from './fixtures/backup-v1.json';
import { pressButton, renderApp } from './renderApp';

/** The JSON text of the version 1 fixture with `overrides` for its top-level fields. */
export function buildBackupText(overrides) {
  return JSON.stringify({ ...backupV1, ...overrides }, null, 2);
}

export function readStoredRiderData(storage) {
  return Object.fromEntries(
    ['locations', 'gear', 'checklist', 'settings'].map(key => [key, storage.readStoredValue(key)]),
  );
}

/**
 * Launches the app and opens the Backup screen. The document picker returns a file with
 * `fileContent`, and other options go to `renderApp`. Returns the services and `pickedFile`.
 */
export async function openBackupScreen({ fileContent = buildBackupText(), ...options } = {}) {
  const pickedFile = createFakeFile(fileContent);
  const services = await renderApp({
    fileTransfer: createFakeFileTransfer(pickedFile),
    ...options,
  });
  await pressButton('Settings');
  await pressButton('Back up and restore');
  return { ...services, pickedFile };
}

export async function restorePickedFile() {
  await pressButton('Restore from a file');
  await pressButton('Replace my data');
}
