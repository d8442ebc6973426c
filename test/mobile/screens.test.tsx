import { fireEvent, screen } from '@testing-library/react-native';
import { setUpDemoApi } from './support/demo-api';
import { renderApp } from './support/render-app';

const pendingApi = setUpDemoApi();
let api;
beforeAll(async () => (api = await pendingApi));
afterEach(() => jest.restoreAllMocks());

test.each([
  [undefined, '/sign-in', /Send code/],
  [undefined, '/code', /Enter the code/],
  ['citizen', '/sign-up', /Emergency contact/],
  ['citizen', '/', /Help is on the way/],
  ['citizen', '/tracking/:id', /DEMO 102/],
  ['citizen', '/report/fire', /Send report/],
  ['citizen', '/hotlines', /Red Cross/],
  ['citizen', '/history', /On the way/],
  ['responder', '/notifications', /Your unit is needed now/],
  ['citizen', '/settings', /Sign out/],
  ['dispatcher', '/', /Ambulance 2/],
  ['dispatcher', '/incidents/:id', /Demo Citizen/],
  ['dispatcher', '/units', /Ambulance 2/],
  ['responder', '/', /Demo Citizen/],
])(
  'renders for role %s at %s without the Intl that Hermes lacks',
  async (role, path, expectedText) => {
    renderApp(api, { role, location: path.replace(':id', api.incidentId) });

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  },
);

test('opens Live Tracking for the notification tap that launched the app', async () => {
  const tappedNotification = { kind: 'incident_status', incidentId: api.incidentId };

  renderApp(api, { role: 'citizen', state: { tappedNotification } });

  expect(await screen.findByText('Call dispatch')).toBeOnTheScreen();
});

test('shows a toast for a notification that the open screen does not show', async () => {
  const { services } = renderApp(api, { role: 'citizen', location: '/settings' });
  await screen.findByText('Sign out');

  await services.inbox.refresh();

  expect(await screen.findByText('Open your request for details.')).toBeOnTheScreen();
});

test('shows a refused note with its text', async () => {
  const { services } = renderApp(api, { role: 'citizen', location: '/settings' });

  services.outbox.enqueue({ kind: 'note', incidentId: crypto.randomUUID(), text: 'Blue gate' });

  expect(await screen.findByText('Your note was not sent')).toBeOnTheScreen();
  expect(screen.getByText('Blue gate')).toBeOnTheScreen();
});

test('still calls the hotline after a screen has thrown', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function MapView() {
    throw new Error('Simulated render error');
  }
  const { phone } = renderApp(api, {
    role: 'citizen',
    location: `/tracking/${api.incidentId}`,
    MapView,
  });
  await screen.findByText('The app ran into a problem');

  fireEvent.press(screen.getByRole('button', { name: 'Call the hotline now' }));

  expect(phone.getState().openedUrls).toEqual(['tel:911']);
});
