const CANONICAL_WORDS = new Map([
  // "St." is both of these, so it cannot be expanded.
  ['saint', 'st'],
  ['street', 'st'],
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['gen', 'general'],
  ['pob', 'poblacion'],
  ['prk', 'purok'],
  ['mt', 'mount'],
  ['rd', 'road'],
  ['hwy', 'highway'],
  ['blvd', 'boulevard'],
  ['natl', 'national'],
  ['brgy', 'barangay'],
  ['bgy', 'barangay'],
  ['bgry', 'barangay'],
  ['baranggay', 'barangay'],
]);

/** Lower-case words without accents or punctuation: "Mat-i" is one word, "mati". */
export function splitPlaceName(name: string): string[] {
  const plainName = name
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  return plainName.replaceAll('-', '').match(/[\p{L}\p{N}]+/gu) ?? [];
}

export function getCanonicalWord(word: string): string {
  return CANONICAL_WORDS.get(word) ?? word;
}

/** Equal for every spelling of one name, such as "Brgy. Sto. Niño" and "santo nino". */
export function normalizePlaceName(name: string): string {
  return splitPlaceName(name)
    .map(getCanonicalWord)
    .filter((word) => word !== 'barangay')
    .join(' ');
}
