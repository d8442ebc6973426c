import { expect, test } from 'vitest';
import { createPlaceSearch, MAX_PLACE_RESULTS } from './place-search';

function createPlace(kind, name, municipality = 'Placer') {
  return { id: name, kind, name, villageName: 'Centro', municipality, lat: 0, lng: 0 };
}

const searchPlaces = createPlaceSearch([
  createPlace('landmark', 'Santo Niño Elementary School'),
  createPlace('village', 'Santo Niño'),
  createPlace('village', 'Sta. Cruz'),
  createPlace('village', 'Mat-i'),
  createPlace('village', 'Matin-ao'),
  createPlace('village', 'Barangay 2'),
  createPlace('village', 'Luna'),
  createPlace('village', 'Luna', 'Dapa'),
  createPlace('clinic', 'Rizal Health Station'),
  createPlace('street', 'Rizal Street'),
  createPlace('hospital', 'Saint Paul Hospital'),
]);

test.each([
  ['SANTO NINO', 'Santo Niño'],
  ['Brgy. Sto. Niño', 'Santo Niño'],
  ['barangay santa cruz', 'Sta. Cruz'],
  ['Sta.Cruz', 'Sta. Cruz'],
  ['mati', 'Mat-i'],
  ['mat i', 'Mat-i'],
  ['Bgy 2', 'Barangay 2'],
  ['rizal st.', 'Rizal Street'],
  ['health sta', 'Rizal Health Station'],
  ['st paul', 'Saint Paul Hospital'],
  ['nino elem', 'Santo Niño Elementary School'],
])('lists the best match for "%s" first: %s', (query, expectedName) => {
  expect(searchPlaces(query)[0].name).toBe(expectedName);
});

test('narrows a shared name by municipality', () => {
  expect(searchPlaces('Luna, Dapa')).toMatchObject([{ name: 'Luna', municipality: 'Dapa' }]);
});

test.each(['Manila', 'Brgy.', '.*'])('finds nothing for "%s"', (query) => {
  expect(searchPlaces(query)).toEqual([]);
});

test('limits the number of results', () => {
  const places = Array.from({ length: 50 }, (_, index) =>
    createPlace('neighbourhood', `Purok ${index}`),
  );

  expect(createPlaceSearch(places)('purok')).toHaveLength(MAX_PLACE_RESULTS);
});
