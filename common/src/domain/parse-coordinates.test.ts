import { expect, test } from 'vitest';
import { parseCoordinates } from './parse-coordinates';

test.each([
  '9.78438, 125.48993',
  '\uFEFF(9.78438 125.48993)\n',
  '125.48993,9.78438',
  '9.78438-125.48993',
  '9,78438; 125,48993',
  '9,78438,125,48993',
  'Lat: 9.78438 Long: 125.48993',
  '9.78438° N, 125.48993° E',
  `9°47'03.8"N 125°29'23.7"E`,
  '9º47′03,8″ N 125º29′23,7″ E',
  `N 09° 47.063' E 125° 29.396'`,
  '9 47.063n 125 29.396e',
  '09-47.063N 125-29.396E',
  '125 deg 29.396 min E, 9 deg 47.063 min N',
  'Tabang! 5 mi diri 9.78438, 125.48993 sa atop',
  'Tabang! Naa mi sa N9.78438 E125.48993',
  'https://www.google.com/maps/place/Hospital/@9.8,125.5,14z/data=!3m1!4b1!8m2!3d9.78438!4d125.48993',
  'https://www.google.com/maps/dir/9.7,125.4/9.78438,+125.48993/@9.75,125.45,13z',
  'https://www.google.com/maps/@9.78438,125.48993,17z',
  'https://www.google.com/maps/search/?api=1&query=9.78438%2C125.48993',
  'https://maps.google.com/?q=9.78438,+125.48993',
  'https://maps.apple.com/?ll=9.78438,125.48993&q=Dropped%20Pin',
  'https://www.openstreetmap.org/?mlat=9.78438&mlon=125.48993#map=12/9.7000/125.4000',
  'https://www.openstreetmap.org/#map=17/9.78438/125.48993',
  'geo:9.78438,125.48993?z=17',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(9.78438, 4),
    lng: expect.closeTo(125.48993, 4),
  });
});

test.each(['-9.5, -125.25', `9°30'S 125°15'W`])('reads the signs of %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: -9.5, lng: -125.25 });
});

test.each([
  '',
  'Purok 5 km 12',
  '9.78438',
  '9 125',
  '0917 123 4567',
  '95.5, 125.5',
  `9°67'N 125°29'E`,
  'https://maps.app.goo.gl/AbC123',
  'https://www.google.com/maps/dir/9.7000,125.4000/Hospital/@9.7500,125.4500,13z',
])('returns null for %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
