// Every element is found by its role and accessible name, as TalkBack and VoiceOver find it.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { setUpDemoApi } from './support/demo-api';
import { renderApp } from './support/render-app';

const pendingApi = setUpDemoApi();
let api;
beforeAll(async () => (api = await pendingApi));

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function waitForAnnouncement(pattern) {
  return waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(pattern),
    ),
  );
}

test('signs in, sends an SOS and cancels it from Live Tracking', async () => {
  renderApp(api, {});
  await pressButton('Continue');
  await fillField('Mobile number', api.signedOutPhone);
  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Enter the code' });
  await fillField('Code', await api.getSignInCode(api.signedOutPhone));

  await pressButton('Send SOS');
  await waitForAnnouncement('Sent. Waiting for a dispatcher.');
  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');

  await waitForAnnouncement('You cancelled this request');
});

test('announces an invalid phone number', async () => {
  renderApp(api, { location: '/sign-in' });

  await fillField('Mobile number', '123');
  await pressButton('Send code');

  await waitForAnnouncement('Enter a mobile number like');
});

test('announces a request for a code that fails', async () => {
  const { services } = renderApp(api, { location: '/sign-in', state: { isAirplaneMode: true } });

  await fillField('Mobile number', api.signedOutPhone);
  await pressButton('Send code');

  await waitForAnnouncement(services.i18n.t('errors.unreachable'));
});

test('announces that a cancelled countdown sent nothing', async () => {
  renderApp(api, { role: 'citizen', state: { isAirplaneMode: true } });

  await pressButton('Send SOS');
  await pressButton('Cancel');

  await waitForAnnouncement('SOS cancelled. Nothing was sent.');
});

test('opens Live Tracking from Home and announces the status', async () => {
  renderApp(api, { role: 'citizen' });

  await pressButton(/Help is on the way/);

  await waitForAnnouncement('Help is on the way');
});
