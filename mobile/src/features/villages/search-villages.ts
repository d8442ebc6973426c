import type { VillageName } from '@dispatch/common/api/province';
import {
  getCanonicalWord,
  normalizePlaceName,
  splitPlaceName,
} from '@dispatch/common/domain/place-names';

/**
 * Returns a search over `villages`. Each word of a query must start a word of the village's name
 * or municipality. Results are alphabetical, with names that start with the query first.
 */
export function createVillageSearch<Item extends VillageName>(
  villages: Item[],
): (query: string) => Item[] {
  const entries = villages
    .map((village) => {
      const fullName = `${village.name} ${village.municipality}`;
      const sortKey = normalizePlaceName(fullName);
      const words = [...sortKey.split(' '), ...splitPlaceName(fullName.replaceAll('-', ' '))];
      return { village, sortKey, words };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

  return (query) => {
    const queryWords = splitPlaceName(query).filter(
      (word) => getCanonicalWord(word) !== 'barangay',
    );
    const matches = entries.filter(({ words }) =>
      queryWords.every((queryWord) =>
        words.some((word) => word.startsWith(queryWord) || word === getCanonicalWord(queryWord)),
      ),
    );
    const prefix = normalizePlaceName(query);
    return [
      ...matches.filter(({ sortKey }) => sortKey.startsWith(prefix)),
      ...matches.filter(({ sortKey }) => !sortKey.startsWith(prefix)),
    ].map(({ village }) => village);
  };
}
