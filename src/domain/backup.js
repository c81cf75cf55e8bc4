import { z } from 'zod/v3';

export const BACKUP_FORMAT = 'gearcast-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 150;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_SIZE_MB * 1_000_000;

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: z.string().datetime(),
  locations: z.array(z.unknown()),
  gear: z.array(z.unknown()),
  checklist: z.array(z.unknown()),
  settings: z.record(z.unknown()),
  photos: z.array(z.object({ fileName: z.string(), base64: z.number() })),
});

/** The reason why a file cannot be restored. `code` selects the message for the rider. */
export class BackupError extends Error {
  constructor(code) {
    super(`Backup file rejected with code ${code}`);
    this.code = code;
  }
}

export function assertBackupSize(byteCount) {
  if (byteCount === 0) {
    throw new BackupError('truncated');
  }
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError('oversized');
  }
}

function parseJsonBytes(bytes) {
  try {
    // Hermes has no TextDecoder. This decodes UTF-8 and throws a URIError on any other encoding.
    const text = decodeURIComponent(escape(bytes));
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch (error) {
    if (!bytes.includes(`"${BACKUP_FORMAT}"`)) {
      throw new BackupError('foreign');
    }
    // A file that ends inside a multibyte character throws a URIError too.
    const isComplete = bytes.trimEnd().endsWith('}');
    throw new BackupError(error instanceof URIError && isComplete ? 'encoding' : 'truncated');
  }
}

/**
 * Parses `outlineBytes`: a backup file as a string of one character per byte, with an index in
 * place of each photo's `base64`. Throws a BackupError if the encoding, format, version or
 * structure is wrong. Records are not validated.
 */
export function parseBackupOutline(outlineBytes) {
  const json = parseJsonBytes(outlineBytes);
  if (json?.format !== BACKUP_FORMAT) {
    throw new BackupError('foreign');
  }
  if (json.version > BACKUP_VERSION) {
    throw new BackupError('newerVersion');
  }
  const { success, data: backup } = backupSchema.safeParse(json);
  if (!success) {
    throw new BackupError('invalid.structure');
  }
  return backup;
}

export function countBackupContents({ locations, gear, checklist }) {
  return {
    gear: gear.length,
    photos: gear.filter(item => item.photoFileName !== null).length,
    checklist: checklist.length,
    locations: locations.length,
  };
}
