import { expect, test } from 'vitest';
import { createVillageSearch } from './search-villages';

const searchVillages = createVillageSearch([
  { code: '1', name: 'Santo Niño', municipality: 'Mabini' },
  { code: '2', name: 'Santo Niño', municipality: 'Rizal' },
  { code: '3', name: 'Mat-i', municipality: 'Rizal' },
  { code: '4', name: 'Rizal', municipality: 'Mabini' },
]);

const findCodes = (query) => searchVillages(query).map((village) => village.code);

test('lists every village alphabetically for an empty query', () => {
  expect(findCodes('')).toEqual(['3', '4', '1', '2']);
});

test.each(['Brgy. Sto. Niño', 'SANTO NINO', 'nin'])('finds Santo Niño for %j', (query) => {
  expect(findCodes(query)).toEqual(['1', '2']);
});

test.each(['mat-i', 'mati', 'mat i'])('finds a hyphenated name for %j', (query) => {
  expect(findCodes(query)).toEqual(['3']);
});

test('narrows villages of one name by municipality', () => {
  expect(findCodes('santo nino, rizal')).toEqual(['2']);
});

test('lists a matching name before the villages of a matching municipality', () => {
  expect(findCodes('rizal')).toEqual(['4', '3', '2']);
});
