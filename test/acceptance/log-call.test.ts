import { expect, test } from 'vitest';
import { setUpAcceptanceTest } from '../support/acceptance';

const { server, openPhone } = await setUpAcceptanceTest();

async function chooseLandmarkAfterTyping() {
  const phone = await openPhone({ account: await server.createDispatcher(), path: '/log-call' });
  const descriptionField = phone.page.getByLabel('What happened?');
  await descriptionField.fill('A stall is burning.');
  await phone.page.getByLabel('Where is it?').fill('Public Market');
  await phone.tapButton(/^Public Market/);
  return { phone, descriptionField };
}

test('names the chosen landmark before the typed description', async () => {
  const { descriptionField } = await chooseLandmarkAfterTyping();

  expect(await descriptionField.inputValue()).toBe('Near Public Market. A stall is burning.');
});

test('removes the landmark from the description when the location is cleared', async () => {
  const { phone, descriptionField } = await chooseLandmarkAfterTyping();

  await phone.tapButton('Choose another place');

  expect(await descriptionField.inputValue()).toBe('A stall is burning.');
});
