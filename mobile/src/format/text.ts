/** Lowercases and strips accents, spaces and punctuation: "Côte d'Ivoire" → "cotedivoire". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * The items that match `text`, best first: exact code, code prefix, name prefix, then part of
 * the name. `getTerms` returns an item's code (such as a ticker) and its name.
 */
export function searchItems<Item>(
  items: readonly Item[],
  text: string,
  getTerms: (item: Item) => [code: string, name: string],
): Item[] {
  const query = normalizeSearchText(text);
  if (query === '') return text.trim() === '' ? [...items] : [];
  return items
    .map((item) => {
      const [code = '', name = ''] = getTerms(item).map(normalizeSearchText);
      const tests = [
        code === query,
        code.startsWith(query),
        name.startsWith(query),
        name.includes(query),
      ];
      return { item, rank: tests.indexOf(true) };
    })
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}
