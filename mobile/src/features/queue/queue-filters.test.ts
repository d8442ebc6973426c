import { expect, test } from 'vitest';
import { filterIncidents } from './queue-filters';

const INCIDENTS = [
  {
    number: 1047,
    type: 'medical',
    description: 'Needs oxygen',
    village: { name: 'Santo Niño', municipality: 'Mabini' },
    assignments: [{ unitName: 'Medic 3' }],
    triage: { callerName: 'Demo Citizen', callerPhone: '+639170000123', handlerId: 'first' },
  },
  { number: 1048, type: 'fire', description: null, village: null, assignments: [], triage: {} },
];

test.each([
  '1047',
  '#1047',
  '0917 000 0123',
  '+63 917-000-0123',
  '00123',
  'citizen demo',
  'Brgy. Sto. Nino',
  'OXY',
  'medic 3',
])('finds an incident by %j', (search) => {
  expect(filterIncidents(INCIDENTS, { search })).toEqual([INCIDENTS[0]]);
});

test.each([{ type: 'medical' }, { municipality: 'Mabini' }, { handlerId: 'first' }])(
  'filters by %j',
  (filters) => {
    expect(filterIncidents(INCIDENTS, filters)).toEqual([INCIDENTS[0]]);
  },
);

test('keeps every incident for a blank search', () => {
  expect(filterIncidents(INCIDENTS, { search: ' ' })).toEqual(INCIDENTS);
});
