import { seedPastMonth } from '../../server/past-incidents';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

export const scenarios: Scenarios = {
  async reports({ server, createAccount, openPhone, capture }) {
    const account = await createAccount('dispatcher');
    const phone = await openPhone({ account, path: '/reports' });
    await phone.waitForText('No incidents in this period');
    await capture(phone, 'reports-empty');
    await seedPastMonth(server.context);
    await phone.tapButton('30 days');
    await phone.waitForText('Busiest');
    await capture(phone, 'reports-full');
    await phone.tapButton('7 days');
    await phone.waitForText('Busiest');
    await capture(phone, 'reports-week');
    await phone.page.getByText('By outcome').scrollIntoViewIfNeeded();
    await capture(phone, 'reports-counts');
    await phone.tapButton('Choose dates');
    await capture(phone, 'reports-dates');
    await phone.tapButton('Close');
    await phone.setState({ isAirplaneMode: true });
    await phone.tapButton('Today');
    await phone.waitForText('Try again');
    await capture(phone, 'reports-offline');

    await stallRequests(/statistics/)(phone.page);
    await phone.setState({ isAirplaneMode: false });
    await phone.page.reload();
    await phone.page.getByRole('progressbar').waitFor();
    await capture(phone, 'reports-loading');
    await failRequests(/statistics/)(phone.page);
    await phone.page.reload();
    await phone.waitForText('This did not load');
    await capture(phone, 'reports-error');
  },

  async auditLog({
    createAccount,
    createUnit,
    submitIncident,
    assignUnit,
    reportStatus,
    callApi,
    openPhone,
    capture,
  }) {
    const account = await createAccount('dispatcher');
    const phone = await openPhone({ account, path: '/audit-log' });
    await phone.waitForText('Nothing recorded yet');
    await capture(phone, 'audit-log-empty');
    const citizen = await createAccount('citizen', { verification: 'unverified' });
    await callApi(account, 'POST', `/users/${citizen.id}/verification-decision`, {
      decision: 'verified',
      method: 'in_person',
    });
    const unit = await createUnit();
    await reportStatus(
      unit,
      await assignUnit(account, await submitIncident(citizen), unit),
      'en_route',
    );
    await phone.page.reload();
    await phone.waitForText('Unit assigned');
    await capture(phone, 'audit-log-full');
    await failRequests(/audit-entries/)(phone.page);
    await phone.page.reload();
    await phone.waitForText('Try again');
    await capture(phone, 'audit-log-error');
  },
};
