import { z } from 'zod/v3';

/** Counts code points, because `text.length` counts an emoji as two characters. */
function countCharacters(text) {
  return [...text].length;
}

/** Trimmed text that may be empty. The issue message is the error code `tooLong`. */
export function createOptionalTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .refine(text => countCharacters(text) <= maxLength, 'tooLong');
}

/** Trimmed, non-empty text. The issue message is the error code `required` or `tooLong`. */
export function createRequiredTextSchema(maxLength) {
  return createOptionalTextSchema(maxLength).refine(text => text !== '', 'required');
}
