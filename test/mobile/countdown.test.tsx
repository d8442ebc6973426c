import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { offlineApi } from './support/offline-api';
import { renderApp, router } from './support/render-app';

async function startCountdown(state = {}) {
  const app = renderApp(offlineApi, { role: 'citizen', state: { isAirplaneMode: true, ...state } });
  const button = await screen.findByRole('button', { name: 'Send SOS' });
  const playHaptic = jest.spyOn(app.services.device, 'playHaptic');
  AccessibilityInfo.announceForAccessibility.mockClear();
  fireEvent.press(button);
  return { ...app, playHaptic };
}

test('announces each second and then that the SOS is queued', async () => {
  await startCountdown();

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.join('|')).toMatch(
      /^Sending SOS in 3\|2\|1\|.*Your SOS is queued/s,
    ),
  );
});

test('promises only the home barangay while the phone has no fix', async () => {
  await startCountdown({ position: null });

  expect(await screen.findByText(/your name and your home barangay/)).toBeOnTheScreen();
});

test('vibrates once in each second', async () => {
  const { playHaptic } = await startCountdown();

  await screen.findByText(/Your SOS is queued/);

  expect(playHaptic).toHaveBeenCalledTimes(3);
});

test('runs the location service from the tap until Cancel', async () => {
  const { phone } = await startCountdown();
  await waitFor(() => expect(phone.getState().isBackgroundLocationRunning).toBe(true));

  fireEvent.press(screen.getByText('Cancel'));

  await waitFor(() => expect(phone.getState().isBackgroundLocationRunning).toBe(false));
});

test('shows the queued SOS after a return from a screen that covered the countdown', async () => {
  const { services } = await startCountdown();
  await screen.findByText('Cancel');
  router.navigate('/hotline-directory');
  await waitFor(() => expect(services.outbox.store.getState().entries).toHaveLength(1));

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByText(/Your SOS is queued/)).toBeOnTheScreen();
});
