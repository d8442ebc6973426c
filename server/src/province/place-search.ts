import { type Place, PLACE_KINDS } from '@dispatch/common/api/places';
import {
  getCanonicalWord,
  normalizePlaceName,
  splitPlaceName,
} from '@dispatch/common/domain/place-names';

export const MAX_PLACE_RESULTS = 20;

/** Every word that may be typed for `name`, each after a space, so `includes` matches a prefix. */
function createSearchText(name: string): string {
  const words = [...splitPlaceName(name), ...splitPlaceName(name.replaceAll('-', ' '))];
  if (words.includes('st')) words.push('saint', 'street');
  return ` ${[...words, ...words.map(getCanonicalWord)].join(' ')}`;
}

/** Each word of a query must start a word of the place's name, village or municipality. */
export function createPlaceSearch(places: Place[]): (query: string) => Place[] {
  const entries = places
    .toSorted(
      (first, second) =>
        PLACE_KINDS.indexOf(first.kind) - PLACE_KINDS.indexOf(second.kind) ||
        first.name.length - second.name.length,
    )
    .map((place) => ({
      place,
      normalizedName: normalizePlaceName(place.name),
      nameText: createSearchText(place.name),
      addressText: createSearchText(`${place.name} ${place.villageName} ${place.municipality}`),
    }));

  return (query) => {
    const normalizedQuery = normalizePlaceName(query);
    // "sta" is both an abbreviation and the start of "station".
    const terms = splitPlaceName(query)
      .filter((word) => normalizePlaceName(word) !== '')
      .map((word) => ({ typed: ` ${word}`, canonical: ` ${getCanonicalWord(word)}` }));
    if (terms.length === 0) return [];

    function countMatches(text: string): number {
      return terms.filter(
        ({ typed, canonical }) => text.includes(typed) || text.includes(canonical),
      ).length;
    }

    return entries
      .filter(({ addressText }) => countMatches(addressText) === terms.length)
      .map(({ place, normalizedName, nameText }) => ({
        place,
        isWholeNameTyped: `${normalizedQuery} `.startsWith(`${normalizedName} `),
        nameMatchCount: countMatches(nameText),
      }))
      .sort(
        (first, second) =>
          Number(second.isWholeNameTyped) - Number(first.isWholeNameTyped) ||
          second.nameMatchCount - first.nameMatchCount,
      )
      .slice(0, MAX_PLACE_RESULTS)
      .map(({ place }) => place);
  };
}
