/** Lowercases and strips accents, spaces and punctuation: "Côte d'Ivoire" → "cotedivoire". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}
