import { submitVerificationPhotos } from '../../server/verification-fixtures';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

const LONG_NAME = 'Demo Citizen With A Very Long Name De La Peña-Villanueva III';

export const scenarios: Scenarios = {
  async submission({ createAccount, callApi, openPhone, capture }) {
    const account = await createAccount('citizen', { verification: 'unverified' });
    const dispatcher = await createAccount('dispatcher');
    const sendDecision = (body: object): Promise<unknown> =>
      callApi(dispatcher, 'POST', `/users/${account.id}/verification-decision`, body);
    const phone = await openPhone({
      account,
      path: '/verification',
      state: { cameraSubject: 'id_card', cameraPermission: 'blocked' },
    });
    await phone.waitForText('Government ID');
    await capture(phone, 'verification-empty');
    await phone.tapButton('Photograph your ID');
    await capture(phone, 'verification-denied');
    await phone.setState({ cameraPermission: 'granted', isAirplaneMode: true });
    await phone.tapButton('Photograph your ID');
    await phone.tapButton('Take a selfie');
    await phone.tapButton('Send for review');
    await capture(phone, 'verification-offline');
    await phone.setState({ isAirplaneMode: false, isUploadStalled: true });
    await phone.tapButton('Send for review');
    await capture(phone, 'verification-uploading');
    await phone.setState({ isUploadStalled: false });
    await phone.waitForText('Verification is pending');
    await capture(phone, 'verification-pending');
    await sendDecision({
      decision: 'rejected',
      rejectReason: 'We cannot read your ID. Take the photo again in good light.',
    });
    await phone.page.reload();
    await phone.waitForText("The office's reason");
    await capture(phone, 'verification-rejected');
    await sendDecision({ decision: 'verified' });
    await phone.waitForText('SOS is ready');
    await capture(phone, 'verification-verified');

    const suspendedPhone = await openPhone({
      account: await createAccount('citizen', {
        verification: 'pending',
        reviewReason: 'false_alarms',
      }),
      path: '/verification',
    });
    await suspendedPhone.waitForText('SOS is paused');
    await capture(suspendedPhone, 'verification-suspended');
  },

  async review({ server, createAccount, callApi, submitIncident, openPhone, capture }) {
    const account = await createAccount('dispatcher');
    const phone = await openPhone({ account, path: '/admin' });
    await phone.tapButton(/Verification requests/);
    await phone.waitForText('Nobody is waiting');
    await capture(phone, 'verifications-empty');

    const applicant = await createAccount('citizen', {
      fullName: 'Demo Citizen 1',
      verification: 'unverified',
    });
    await submitVerificationPhotos(server.url, applicant);
    const suspendedCitizen = await createAccount('citizen', { fullName: 'Demo Citizen 2' });
    for (let index = 0; index < 3; index++) {
      const { id } = await submitIncident(suspendedCitizen);
      await callApi(account, 'POST', `/incidents/${id}/status`, { status: 'false_alarm' });
    }
    const renamedCitizen = await createAccount('citizen');
    await callApi(renamedCitizen, 'PUT', '/me/profile', { ...renamedCitizen, fullName: LONG_NAME });
    await phone.waitForText('3 waiting');
    await capture(phone, 'verifications-full');

    await phone.tapButton(/Demo Citizen 1/);
    await phone.page.locator('img[src*=selfie]').waitFor();
    await capture(phone, 'citizen-photos');
    await phone.tapButton('Reject');
    await phone.tapButton('Blurry');
    await capture(phone, 'citizen-reject');
    await phone.tapButton('Close');
    await phone.tapButton('Back');
    await phone.tapButton(/Demo Citizen 2/);
    await phone.tapButton('Restore SOS');
    await capture(phone, 'citizen-restore');
    await phone.tapButton('Close');
    await phone.tapButton('Back');
    await phone.tapButton(/Very Long Name/);
    await phone.waitForText('Verified as');
    await capture(phone, 'citizen-long-text');
    await phone.tapButton('Back');
    await phone.tapButton('Back');
    await capture(phone, 'admin-full');

    await createAccount('citizen', { fullName: 'Demo Citizen 3', verification: 'unverified' });
    await phone.tapButton(/Find a citizen/);
    await capture(phone, 'citizens-start');
    await phone.page.getByLabel('Name or mobile number').fill('nobody');
    await phone.waitForText('Nobody found');
    await capture(phone, 'citizens-empty');
    await phone.setState({ isAirplaneMode: true });
    await phone.page.getByLabel('Name or mobile number').fill('dem');
    await phone.waitForText('No connection');
    await capture(phone, 'citizens-offline');
    await phone.setState({ isAirplaneMode: false });
    await phone.page.getByLabel('Name or mobile number').fill('demo');
    await phone.waitForText('Demo Citizen 3');
    await capture(phone, 'citizens-full');
    await phone.tapButton(/Demo Citizen 3/);
    await phone.waitForText('Verify in person');
    await capture(phone, 'citizen-in-person');
  },

  async unavailable({ createAccount, openPhone, capture }) {
    const account = await createAccount('dispatcher');
    const loadingPhone = await openPhone({
      account,
      path: `/citizens/${account.id}`,
      preparePage: stallRequests(/\/users\//),
    });
    await loadingPhone.waitForText('Verification');
    await capture(loadingPhone, 'citizen-loading');
    const failingPhone = await openPhone({
      account,
      path: '/verifications',
      preparePage: failRequests(/verification-requests/),
    });
    await failingPhone.waitForText('This did not load');
    await capture(failingPhone, 'verifications-error');
  },
};
