import { randomUUID } from 'node:crypto';
import type { Role } from '@dispatch/common/api/users';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

const ANY_REQUEST = /./;
const RECORD_ID = randomUUID();

/** Screens whose own scenarios capture them only with data. */
const SCREENS: { name: string; role: Role; path: string }[] = [
  { name: 'alert', role: 'citizen', path: `/alerts/${RECORD_ID}` },
  { name: 'history-entry', role: 'citizen', path: `/history/${RECORD_ID}` },
  { name: 'audit-log', role: 'dispatcher', path: '/audit-log' },
  { name: 'citizen', role: 'dispatcher', path: `/citizens/${RECORD_ID}` },
  { name: 'incident-map', role: 'dispatcher', path: `/incident-map/${RECORD_ID}` },
  { name: 'managed-alert', role: 'dispatcher', path: `/managed-alerts/${RECORD_ID}` },
  { name: 'managed-hotlines', role: 'dispatcher', path: '/managed-hotlines' },
  { name: 'office-numbers', role: 'dispatcher', path: '/office-numbers' },
  { name: 'staff', role: 'dispatcher', path: '/staff' },
  { name: 'station-editor', role: 'dispatcher', path: `/stations/${RECORD_ID}` },
  { name: 'unit-editor', role: 'dispatcher', path: `/fleet/${RECORD_ID}` },
  { name: 'verifications', role: 'dispatcher', path: '/verifications' },
];

function createScenario({ name, role, path }: (typeof SCREENS)[number]): Scenarios[string] {
  return async ({ createAccount, openPhone, capture }) => {
    const account = await createAccount(role);
    const phone = await openPhone({ account, path, preparePage: stallRequests(ANY_REQUEST) });
    await phone.page.getByRole('progressbar').last().waitFor();
    await capture(phone, `${name}-first-load`);

    await failRequests(ANY_REQUEST)(phone.page);
    await phone.page.reload();
    await phone.waitForText('This did not load');
    await capture(phone, `${name}-first-load-error`);

    await phone.setState({ isAirplaneMode: true });
    await phone.tapButton('Try again');
    await phone.waitForText('We cannot reach the office');
    await capture(phone, `${name}-first-load-offline`);
  };
}

export const scenarios: Scenarios = Object.fromEntries(
  SCREENS.map((screen) => [screen.name, createScenario(screen)]),
);
