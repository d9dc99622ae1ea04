/** Folds case, accents and ligatures, and turns hyphens and apostrophes into spaces. */
function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[\s'’\u2010-\u2015-]+/g, ' ')
    .trim();
}

/** Reports whether `text` contains every word of `query`. An empty query matches everything. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}
