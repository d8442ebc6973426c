import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { createDispatchedIncident, createSubmittedIncident } from '../support/incident-fixtures';

const TEXT_SCALES = [2, 1];

const { server, openPhone } = await setUpAcceptanceTest();

/** Checks contrast, clipping, overlap, labels, target sizes and reachability at each text scale. */
async function expectAccessibleScreen(phone, identifyingText) {
  const { page } = phone;
  await expectText(phone, identifyingText);
  for (const textScale of TEXT_SCALES) {
    await page.evaluate((scale) => window.previewPhone.inspector.setTextScale(scale), textScale);
    await expect
      .poll(() => page.evaluate(() => window.previewPhone.inspector.findProblems()), {
        timeout: 5000,
        message: `Screen with ${identifyingText} has no problem at textScale ${textScale}`,
      })
      .toEqual([]);
  }
}

test('keeps sign-in accessible on a small phone', async () => {
  const phone = await openPhone({ viewport: 'small' });
  await expectAccessibleScreen(phone, 'Choose your language');

  await phone.tapButton('Continue');
  await expectAccessibleScreen(phone, 'Send code');

  await phone.page.getByLabel('Mobile number').fill('0917 000 0001');
  await phone.tapButton('Send code');
  await expectAccessibleScreen(phone, 'Enter the code');
});

test('keeps the screens from Home to Live Tracking accessible on a small phone', async () => {
  const citizen = await openPhone({
    account: await server.createCitizen(),
    viewport: 'small',
    preparePage: (page) => page.clock.install(),
  });
  await expectAccessibleScreen(citizen, 'within 8 m');

  await citizen.setState({ isAirplaneMode: true });
  await citizen.page.clock.pauseAt(Date.now() + 2000);
  await citizen.tapButton('Send SOS');
  await expectAccessibleScreen(citizen, 'Sending SOS');

  await citizen.page.clock.runFor(3000);
  await citizen.page.clock.resume();
  await expectAccessibleScreen(citizen, 'Your SOS is queued');

  await citizen.setState({ isAirplaneMode: false });
  await expectAccessibleScreen(citizen, 'Dispatch may call you');
});

test('keeps the Queue and the incident accessible on a small phone', async () => {
  const { dispatcher: account } = await createSubmittedIncident(server);
  await server.createUnit();
  const dispatcher = await openPhone({ account, viewport: 'small' });
  await expectAccessibleScreen(dispatcher, 'Not seen yet');

  await dispatcher.tapButton(/Not seen yet/);
  await expectAccessibleScreen(dispatcher, 'Suggested units');
});

test('keeps the Assignment accessible on a small phone', async () => {
  const { unit } = await createDispatchedIncident(server);
  const responder = await openPhone({ account: unit.crew, viewport: 'small' });
  await expectAccessibleScreen(responder, 'We cannot respond');

  await responder.tapButton('En route');
  await expectAccessibleScreen(responder, 'Navigate');
});
