import { expect, test } from 'vitest';
import { setUpAcceptanceTest } from '../support/acceptance';

const { server, openPhone } = await setUpAcceptanceTest();

async function chooseLandmarkAfterTyping() {
  const phone = await openPhone({ account: await server.createDispatcher(), path: '/log-call' });
  const descriptionField = phone.page.getByLabel('What happened?');
  await descriptionField.fill('A bus is burning.');
  await phone.page.getByLabel('Where is it?').fill('Puerto Demo Bus Terminal');
  await phone.tapButton(/^Puerto Demo Bus Terminal/);
  return { phone, descriptionField };
}

test('names the chosen landmark before the typed description', async () => {
  const { descriptionField } = await chooseLandmarkAfterTyping();

  expect(await descriptionField.inputValue()).toBe(
    'Near Puerto Demo Bus Terminal. A bus is burning.',
  );
});

test('removes the landmark from the description when the location is cleared', async () => {
  const { phone, descriptionField } = await chooseLandmarkAfterTyping();

  await phone.tapButton('Choose another place');

  expect(await descriptionField.inputValue()).toBe('A bus is burning.');
});
