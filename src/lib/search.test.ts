import { matchesSearchQuery } from './search';

describe('matchesSearchQuery', () => {
  it.each([
    ['Saül', 'SAUL'],
    ['Pastèque', 'pasteque'],
    ['Œufs', 'oeufs'],
    ['Saint-Laurent-du-Maroni', 'saint laurent'],
    ['Jus d’ananas', "d'ananas"],
    ['Panier de fruits', 'fruits panier'],
    ['Cayenne', ' '],
  ])('finds "%s" with "%s"', (text, query) => {
    expect(matchesSearchQuery(text, query)).toBe(true);
  });

  it('requires every word of the query', () => {
    expect(matchesSearchQuery('Saint-Georges', 'saint laurent')).toBe(false);
  });
});
