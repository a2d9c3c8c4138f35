/** Compares JSON-serializable values by content. The order of keys matters. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
