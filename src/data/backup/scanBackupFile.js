/**
 * Reads a backup file in parts. Photos are nearly all of its size, and parsing 150 MB at once
 * takes several times that in memory. `file` is the result of `fileTransfer.openFile`.
 */
import { z } from 'zod/v3';

import { BackupError } from '../../domain/backup';
import { parseJson } from '../persistence/parseJson';

const CHUNK_BYTE_COUNT = 64 * 1024;
// Chunks overlap, so that a match across a chunk boundary is found.
const CHUNK_OVERLAP_BYTE_COUNT = 256;
// Rider data at every count and length limit is under 2 MB.
const MAX_OUTLINE_BYTE_COUNT = 16_000_000;
// A quote inside a JSON string is escaped, so the rider's own text never matches.
const PHOTO_START_PATTERN = /"base64"\s*:\s*(?=")/;
const PHOTO_END_PATTERN = /"/;

const base64Schema = z
  .string()
  .regex(/^[A-Za-z0-9+/]+={0,2}$/)
  .refine(text => text.length % 4 === 0);

/** Resolves with the offset after the first match of `pattern`, or with the file size if none. */
async function findMatchEnd(file, pattern, startOffset) {
  for (let start = startOffset; start < file.byteCount; start += CHUNK_BYTE_COUNT) {
    const end = Math.min(start + CHUNK_BYTE_COUNT + CHUNK_OVERLAP_BYTE_COUNT, file.byteCount);
    const match = pattern.exec(await file.readBytes({ start, end }));
    if (match) {
      return start + match.index + match[0].length;
    }
  }
  return file.byteCount;
}

/**
 * Resolves with `{ outlineBytes, photoRanges }`. The outline is the content of `file` with each
 * photo's string literal replaced by an index into `photoRanges`, the byte ranges of the literals.
 */
export async function scanBackupFile(file) {
  const photoRanges = [];
  let outlineBytes = '';
  let offset = 0;

  while (offset < file.byteCount) {
    const photoStart = await findMatchEnd(file, PHOTO_START_PATTERN, offset);
    if (outlineBytes.length + photoStart - offset > MAX_OUTLINE_BYTE_COUNT) {
      throw new BackupError('foreign');
    }
    outlineBytes += await file.readBytes({ start: offset, end: photoStart });
    if (photoStart === file.byteCount) {
      break;
    }
    offset = await findMatchEnd(file, PHOTO_END_PATTERN, photoStart + 1);
    outlineBytes += photoRanges.length;
    photoRanges.push({ start: photoStart, end: offset });
  }
  return { outlineBytes, photoRanges };
}

/** Resolves with the base64 content of the photo at `range`, one of `photoRanges`. */
export async function readBackupPhoto(file, range) {
  const base64 = parseJson(await file.readBytes(range), base64Schema);
  if (base64 === undefined) {
    throw new BackupError('invalid.photos');
  }
  return base64;
}
