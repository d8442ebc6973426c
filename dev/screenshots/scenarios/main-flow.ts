import type { Scenarios } from '../scenario';

export const scenarios: Scenarios = {
  async sosToArrival({ createAccount, createUnit, reportPosition, openPhone, capture, locations }) {
    const unit = await createUnit();
    await createUnit({
      name: 'Rescue 1',
      kind: 'rescue',
      plate: 'DEMO 301',
      station: { name: 'South Station', ...locations.ruralVillage },
    });
    await reportPosition(unit, locations.hospital);

    const citizen = await openPhone({ account: await createAccount('citizen') });
    await citizen.waitForText('within 8 m');
    await capture(citizen, 'flow-1-home');
    await citizen.tapButton('Send SOS');
    await citizen.waitForText('Waiting for a dispatcher');
    await capture(citizen, 'flow-2-sent');

    const dispatcher = await openPhone({ account: await createAccount('dispatcher') });
    await dispatcher.waitForText('Not seen yet');
    await capture(dispatcher, 'flow-3-queue');
    await dispatcher.tapButton(/Not seen yet/);
    await dispatcher.waitForText('Suggested units');
    await capture(dispatcher, 'flow-4-incident');
    await dispatcher.tapButton('Assign Ambulance 2');

    const responder = await openPhone({
      account: unit.crew,
      state: { position: locations.hospital },
    });
    await responder.waitForText('En route');
    await capture(responder, 'flow-5-assignment');
    await responder.tapButton('En route');
    await citizen.waitForText('Help is on the way');
    await capture(citizen, 'flow-6-on-the-way');
  },
};
