import './support/native-view-mocks';
import { configure, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { QueueRowBadges } from '../../mobile/src/features/queue/queue-row-badges';
import { applyServerEvent } from '../../mobile/src/queries/apply-server-event';
import { listUnits } from '../../mobile/src/services/api/fleet-endpoints';
import { setUpDemoApi } from './support/demo-api';
import { renderApp } from './support/render-app';

configure({ asyncUtilTimeout: 20_000 });
const pendingApi = setUpDemoApi();
let api;
beforeAll(async () => (api = await pendingApi));

/** Each render of the row gives its children a new props object. */
function getRowChildProps() {
  return screen.UNSAFE_getByType(QueueRowBadges).props;
}

/** A tablet shows the queue beside the map of units. */
async function renderDesk() {
  Dimensions.set({ window: { width: 1280, height: 800, scale: 1, fontScale: 1 } });
  const MapView = jest.fn(() => null);
  const { services } = renderApp(api, { role: 'dispatcher', MapView });
  const waitForMapLatitude = (lat) =>
    waitFor(() => expect(JSON.stringify(MapView.mock.lastCall[0].overlays)).toContain(`${lat}`));
  const [unit] = (await listUnits(services.api)).items;
  await waitForMapLatitude(unit.position.lat);
  await waitFor(getRowChildProps);
  return { services, unit, waitForMapLatitude };
}

test('moves the unit on the map and re-renders no queue row on a position event', async () => {
  const { services, unit, waitForMapLatitude } = await renderDesk();
  const initialProps = getRowChildProps();
  const position = { ...unit.position, lat: 11.487654, recordedAt: new Date().toISOString() };

  applyServerEvent(services.queryClient, {
    type: 'unit_position',
    incidentId: api.incidentId,
    position,
    estimate: null,
  });

  await waitForMapLatitude(position.lat);
  expect(getRowChildProps()).toBe(initialProps);
});

test('re-renders the queue row of an incident that has changed', async () => {
  const { services } = await renderDesk();
  const initialProps = getRowChildProps();
  await services.api.request('PATCH', `/incidents/${api.incidentId}`, { body: { isUrgent: true } });

  applyServerEvent(services.queryClient, { type: 'incident_changed', incidentId: api.incidentId });

  await waitFor(() => expect(getRowChildProps()).not.toBe(initialProps));
});
