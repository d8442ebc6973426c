import { toLngLat } from '@dispatch/common/domain/coordinates';
import { booleanPointInPolygon, polygon } from '@turf/turf';
import { expect, test } from 'vitest';
import {
  createGridPolygon,
  createGridProvince,
  parseGridPoint,
} from '../../../../test/support/grid-province';

const SQUARE = '0,0 1000,0 1000,1000 0,1000';

test('takes the settlement of the same name as the centroid', () => {
  const { villages } = createGridProvince({
    villages: { 'Santo Niño': SQUARE },
    nodeTags: {
      '100,100': { place: 'town', name: 'Gridtown' },
      '200,200': { place: 'hamlet', name: 'Sto. Nino' },
    },
  });

  expect(villages[0]).toMatchObject(parseGridPoint('200,200'));
});

test('takes the largest settlement inside when the one of the same name is outside', () => {
  const { villages } = createGridProvince({
    villages: { Centro: SQUARE },
    nodeTags: {
      '1500,100': { place: 'village', name: 'Centro' },
      '100,100': { place: 'hamlet', name: 'Purok 1' },
      '200,200': { place: 'town', name: 'Gridtown' },
    },
  });

  expect(villages[0]).toMatchObject(parseGridPoint('200,200'));
});

test('keeps the centroid of a concave village without a settlement inside its boundary', () => {
  const corners = '0,0 900,0 900,900 800,900 800,100 100,100 100,900 0,900';

  const { villages } = createGridProvince({ villages: { Centro: corners } });

  const boundary = polygon(createGridPolygon(corners));
  expect(booleanPointInPolygon(toLngLat(villages[0]), boundary)).toBe(true);
});
