/** Replaces each run of no-break spaces with one ordinary space, and keeps line breaks. */
export function normalizeSpaces(text: string): string {
  return text.replace(/[\u00a0\ufeff]+/g, ' ');
}
