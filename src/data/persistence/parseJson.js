/** Returns undefined if `text` is not JSON or does not match `schema`. */
export function parseJson(text, schema) {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
