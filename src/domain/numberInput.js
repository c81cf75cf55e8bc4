const MINUS_VARIANT_PATTERN = /[\u2010-\u2015\u2212\u30FC]/g;
const DECIMAL_PATTERN = /^([+-]?)\s*(\d+[.,]?\d*|[.,]\d+)$/;

/** Maps full-width characters and minus variants to ASCII, and trims whitespace. */
export function normalizeNumberText(text) {
  return text.normalize('NFKC').replace(MINUS_VARIANT_PATTERN, '-').trim();
}

/**
 * Parses a decimal number that has a point or a comma as its separator.
 * Returns null for any other text, including `1e2`, `0x10` and '', which `Number` accepts.
 */
export function parseDecimal(text) {
  const match = DECIMAL_PATTERN.exec(normalizeNumberText(text));
  if (match === null) {
    return null;
  }
  const [, sign, digits] = match;
  return Number(sign + digits.replace(',', '.'));
}

export function toggleSign(text) {
  const normalizedText = normalizeNumberText(text);
  const unsignedText = normalizedText.replace(/^[+-]\s*/, '');
  return normalizedText.startsWith('-') ? unsignedText : `-${unsignedText}`;
}
