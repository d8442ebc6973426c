import { DEMO_LOCATIONS } from '@dispatch/dev/demo-province/demo-locations';
import { expect, test } from 'vitest';
import { expectText, setUpAcceptanceTest } from '../support/acceptance';
import { submitSos } from '../support/incident-fixtures';

const { server, openPhone } = await setUpAcceptanceTest();
/** The camera's padding puts the phone's position this far below the map's center. */
const POSITION_OFFSET_PX = 30;

/** Opens a map of three incidents, and taps the cluster of two. */
async function selectCluster() {
  const { townCenter, ruralVillage } = DEMO_LOCATIONS;
  for (const location of [townCenter, townCenter, ruralVillage])
    await submitSos(await server.createCitizen(), location);
  const citizen = await openPhone({ account: await server.createCitizen(), path: '/map' });
  await citizen.waitForText('3 active incidents');
  const map = citizen.page.getByTestId('map');
  await citizen.page.waitForLoadState('networkidle');
  await expect.poll(() => map.getAttribute('data-map-state')).toBe('idle');
  const { width, height } = await map.boundingBox();

  await map.click({ position: { x: width / 2, y: height / 2 + POSITION_OFFSET_PX } });
  return citizen;
}

test('summarizes only the incidents of a tapped cluster', async () => {
  const citizen = await selectCluster();

  await expectText(citizen, '2 active incidents');
});

test('lists every incident again when the selection is cleared', async () => {
  const citizen = await selectCluster();

  await citizen.tapButton('Show the whole list');

  await expectText(citizen, '3 active incidents');
});
