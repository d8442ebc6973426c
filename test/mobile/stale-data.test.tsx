import { HOUR_MS } from '@dispatch/common/domain/durations';
import { screen } from '@testing-library/react-native';
import { offlineApi } from './support/offline-api';
import { renderApp, router } from './support/render-app';

const incident = {
  id: 'incident',
  number: 1,
  type: 'unspecified',
  status: 'acknowledged',
  progress: 'acknowledged',
  lat: 9.78,
  lng: 125.49,
  locationSource: 'gps',
  accuracyM: 8,
  assignments: [],
  updates: [],
  media: [],
  createdAt: new Date().toISOString(),
  updatedAt: new Date().toISOString(),
};

async function renderOfflineHome() {
  const { services } = renderApp(offlineApi, { role: 'citizen', state: { isAirplaneMode: true } });
  await screen.findByRole('button', { name: 'Send SOS' });
  return services;
}

test('shows the age of an old incident while its refetch has neither failed nor succeeded', async () => {
  const { queryClient } = await renderOfflineHome();
  const queryKey = ['incident', incident.id];
  queryClient.setQueryData(queryKey, incident, { updatedAt: Date.now() - 3 * HOUR_MS });
  void queryClient.prefetchQuery({ queryKey, queryFn: () => new Promise(() => undefined) });

  router.navigate(`/tracking/${incident.id}`);

  expect(await screen.findByText(/Refreshing\. Last updated 3 h/)).toBeOnTheScreen();
});

test('shows an accepted SOS on Home when the list of open incidents cannot load', async () => {
  const { outbox } = await renderOfflineHome();

  outbox.store.setState({
    outcomes: [{ entry: { kind: 'incident', requestId: 'sos' }, incident }],
  });

  expect(await screen.findByText('A dispatcher has seen your request')).toBeOnTheScreen();
  expect(screen.getByText(/This may have changed/)).toBeOnTheScreen();
});
