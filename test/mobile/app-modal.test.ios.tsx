import { fireEvent, screen } from '@testing-library/react-native';
import { offlineApi } from './support/offline-api';
import { renderApp } from './support/render-app';

test('presents a second modal only after the open one has been dismissed', async () => {
  const options = { role: 'citizen', location: '/settings', state: { isAirplaneMode: true } };
  const { services } = renderApp(offlineApi, options);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  const closeButton = await screen.findByRole('button', { name: 'Close' });
  const entry = { kind: 'note', requestId: 'note', text: 'Blue gate' };
  services.outbox.store.setState({ outcomes: [{ entry, errorCode: 'not_found' }] });

  fireEvent.press(closeButton);

  expect(screen.queryByText('Blue gate')).toBeNull();
  expect(await screen.findByText('Blue gate')).toBeOnTheScreen();
});
