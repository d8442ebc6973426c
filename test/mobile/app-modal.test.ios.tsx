import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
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

test('shows a modal inside another without a second native modal', async () => {
  const options = { role: 'citizen', location: '/report/fire', state: { isAirplaneMode: true } };
  renderApp(offlineApi, options);
  fireEvent.press(await screen.findByText('Move pin'));

  fireEvent.press(await screen.findByText(/^Search/));

  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Close' })).toHaveLength(2));
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});
