import { getDistanceM } from '@dispatch/common/domain/coordinates';
import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { setUpAcceptanceTest } from '../support/acceptance';
import { postAssignment, postCrewStatus } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();
const REPORTER_POSITION = { lat: 14.59951, lng: 120.98422 };
const islandVillage = server.context.province.findVillage(DEMO_LOCATIONS.islandWithRoads);

/** Resolves once a unit is en route, which is when a reporter at the scene would send positions. */
async function submitRemoteReport() {
  const reporter = await server.createCitizen();
  const sentRequests = [];
  const citizen = await openPhone({
    account: reporter,
    state: { position: REPORTER_POSITION },
    preparePage: async (page) =>
      page.on('request', (request) => sentRequests.push(`${request.url()} ${request.postData()}`)),
  });
  const { page } = citizen;
  await citizen.tapButton(/Medical/);
  await page.getByRole('radio', { name: 'I am elsewhere' }).click();
  await page.getByRole('textbox', { name: 'Their phone number' }).fill('0917 000 0042');
  await citizen.tapButton(/Set pin/);
  await citizen.tapButton(/Search/);
  await page.getByPlaceholder(/Search/).fill(islandVillage.name);
  await page.getByText(islandVillage.name, { exact: true }).last().click();
  await citizen.tapButton('Confirm this spot');
  await citizen.tapButton('Send report');
  await citizen.waitForText('Waiting for a dispatcher');

  const [incident] = (await reporter.get('/incidents')).body.items;
  const unit = await server.createUnit({ location: DEMO_LOCATIONS.islandWithRoads });
  const { body: assignment } = await postAssignment(
    await server.createDispatcher(),
    incident,
    unit,
  );
  await postCrewStatus(unit.crew, assignment, 'en_route');
  await citizen.waitForText('Help is on the way');
  return { reporter, unit, sentRequests };
}

test("sends the island's pin and never the remote reporter's position", async () => {
  const { reporter, sentRequests } = await submitRemoteReport();

  const [incident] = (await reporter.get('/incidents')).body.items;
  expect(getDistanceM(incident, islandVillage)).toBeLessThan(50);
  expect(sentRequests.join()).not.toContain(String(REPORTER_POSITION.lng));
});

test("calls the contact at the scene from the crew's call button", async () => {
  const { unit } = await submitRemoteReport();
  const crew = await openPhone({ account: unit.crew });

  await crew.page.getByRole('button', { name: /^Call/ }).first().click();

  await expect.poll(async () => (await crew.getState()).openedUrls).toEqual(['tel:+639170000042']);
});
