import type { BrowserPhone } from '../../browser/browser-phone';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

const MEDIA_CONTENT_PATH = /\/media\/[\w-]+$/;

function fillField({ page }: BrowserPhone, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Use it on a small phone, so that the button stays in view at every captured size. */
function scrollToButton({ page }: BrowserPhone, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().scrollIntoViewIfNeeded();
}

export const scenarios: Scenarios = {
  async reportAtScene({ createAccount, openPhone, capture }) {
    const account = await createAccount('citizen');
    const phone = await openPhone({ account, path: '/report/fire', viewport: 'small' });
    await phone.waitForText('within 8 m');
    await capture(phone, 'report-empty');

    await fillField(phone, 'What is happening?', 'Kitchen fire, spreading to the next house.');
    await fillField(phone, 'People affected', '4');
    await phone.setState({ cameraPermission: 'blocked' });
    await phone.tapButton('Camera');
    await scrollToButton(phone, 'Discard report');
    await capture(phone, 'report-camera-denied');

    const photo = { kind: 'photo' } as const;
    await phone.setState({ librarySelection: [photo, photo, { kind: 'video' }, photo, photo] });
    await phone.tapButton('Library');
    await phone.waitForText('5 of 5');
    await phone.tapButton('Library');
    await scrollToButton(phone, 'Discard report');
    await capture(phone, 'report-media-limit');

    await phone.tapButton('Remove Photo 2');
    await capture(phone, 'report-remove-photo');
    await phone.tapButton('Remove');
    await fillField(phone, 'What is happening?', 'The fire is spreading fast. '.repeat(37));
    await phone.setState({ isAirplaneMode: true });
    await phone.tapButton('Send report');
    await capture(phone, 'report-offline-long-text');

    await phone.setState({ isAirplaneMode: false });
    await phone.tapButton('Back');
    await phone.waitForText('Your report is not sent');
    await capture(phone, 'home-report-draft');

    await phone.tapButton(/Your report is not sent/);
    await fillField(phone, 'What is happening?', 'The fire is spreading fast.');
    await phone.setState({ isAirplaneMode: true });
    await phone.tapButton('Send report');
    await phone.waitForText('Your report is queued');
    await capture(phone, 'report-queued');
  },

  async reportElsewhere({ createAccount, openPhone, capture, locations }) {
    const phone = await openPhone({
      account: await createAccount('citizen'),
      path: '/report/medical',
      state: { position: locations.outsideProvince },
    });
    await phone.waitForText('You are outside the province');
    await capture(phone, 'report-outside-province');

    await phone.page.getByRole('radio', { name: 'I am elsewhere' }).click();
    await capture(phone, 'report-elsewhere');
    await fillField(phone, 'Their phone number', '0917');
    await phone.tapButton('Send report');
    await capture(phone, 'report-elsewhere-invalid');
  },

  async reportWithoutLocation({ createAccount, submitIncident, openPhone, capture }) {
    const account = await createAccount('citizen');
    await submitIncident(account);
    const state = { locationPermission: 'denied' } as const;
    const phone = await openPhone({ account, path: '/report/disaster', state });
    await phone.waitForText('added to your open request');
    await capture(phone, 'report-location-denied');
  },

  async uploads({ attachPhotos, createAccount, submitIncident, openPhone, capture }) {
    const account = await createAccount('citizen');
    const incident = await submitIncident(account, { type: 'fire' });
    await attachPhotos(account, incident, ['smoke']);
    const state = { isUploadStalled: true };
    const phone = await openPhone({ account, path: `/tracking/${incident.id}`, state });
    await phone.tapButton('Add photo');
    await phone.tapButton('Camera');
    await phone.tapButton('Video');
    await phone.waitForText('3 of 5');
    await capture(phone, 'media-uploading');

    const dispatcher = await openPhone({
      account: await createAccount('dispatcher'),
      path: `/incidents/${incident.id}`,
      viewport: 'small',
    });
    await scrollToButton(dispatcher, 'Photo 1');
    await capture(dispatcher, 'media-arriving');

    await failRequests(MEDIA_CONTENT_PATH)(phone.page);
    await phone.setState({ isUploadStalled: false });
    await phone.waitForText('Not sent');
    await capture(phone, 'media-failed');
  },

  async viewer({ attachPhotos, createAccount, submitIncident, openPhone, capture }) {
    const account = await createAccount('citizen');
    const incident = await submitIncident(account, { type: 'disaster' });
    await attachPhotos(account, incident, ['flood', 'landslide']);
    const phone = await openPhone({ account, path: `/tracking/${incident.id}` });
    await phone.tapButton('Add photo');
    await phone.tapButton('Video');
    await phone.tapButton('Video 3');
    await phone.page.locator('video[src]').waitFor();
    await capture(phone, 'viewer-video');
    await phone.tapButton('Previous');
    await capture(phone, 'viewer-photo');

    await failRequests(MEDIA_CONTENT_PATH)(phone.page);
    await phone.tapButton('Previous');
    await phone.waitForText('This did not load');
    await capture(phone, 'viewer-error');
    await stallRequests(MEDIA_CONTENT_PATH)(phone.page);
    await phone.tapButton('Try again');
    await capture(phone, 'viewer-loading');
  },
};
