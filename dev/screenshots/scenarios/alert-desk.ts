import { addMilliseconds, DAY_MS } from '@dispatch/common/domain/durations';
import { importMessage } from '@dispatch/server/features/alert-feed/message-import';
import type { BrowserPhone } from '../../browser/browser-phone';
import { seedAlert } from '../../server/seed-alerts-and-hotlines';
import { failRequests, type Scenarios, stallRequests } from '../scenario';

const POLYGON_TAP_POSITIONS = [
  { x: 90, y: 230 },
  { x: 190, y: 200 },
  { x: 250, y: 290 },
  { x: 130, y: 350 },
];

function tapMap({ page }: BrowserPhone, position: { x: number; y: number }): Promise<void> {
  return page.getByTestId('map').last().click({ position });
}

export const scenarios: Scenarios = {
  async editor({ createAccount, openPhone, capture }) {
    const phone = await openPhone({
      account: await createAccount('dispatcher'),
      path: '/alert-desk',
    });
    await phone.waitForText('No alerts yet');
    await capture(phone, 'alert-desk-empty');
    await phone.tapButton('New alert');
    await capture(phone, 'alert-editor-empty');
    await phone.tapButton('Publish');
    await phone.waitForText(/Enter a title/);
    await capture(phone, 'alert-editor-invalid');
    await phone.page.getByLabel('Title').fill('Move to higher ground now');
    await phone.page.getByLabel('Message').fill('The river is rising. Do not cross flooded roads.');

    await phone.tapButton('Draw on map');
    await capture(phone, 'area-picker-empty');
    await phone.tapButton('Search a barangay');
    await phone.page.getByRole('dialog').locator('input').fill('San Roque');
    await phone.tapButton(/^San Roque/);
    await phone.tapButton('Make the circle larger');
    await phone.waitForText(/^Reaches/);
    await capture(phone, 'area-picker-circle');
    await phone.page.getByRole('radio', { name: 'Shape' }).click();
    for (const position of POLYGON_TAP_POSITIONS) await tapMap(phone, position);
    await phone.waitForText(/^Reaches/);
    await phone.tapButton('Close');
    await phone.tapButton('Keep editing');
    await capture(phone, 'area-picker-polygon');
    await phone.tapButton('Use this area');
    await phone.tapButton('12 h');
    await capture(phone, 'alert-editor-full');

    await phone.tapButton('Publish');
    await phone.waitForText('Publish this alert?');
    await capture(phone, 'alert-editor-publishing');
    await phone.setState({ isAirplaneMode: true });
    await phone.tapButton('Publish now');
    await phone.waitForText(/cannot reach the office/);
    await capture(phone, 'alert-editor-offline');
  },

  async list(context) {
    const { server, createAccount, openPhone, capture } = context;
    const account = await createAccount('dispatcher');
    await seedAlert(context, account);
    await importMessage(server.context, 'demo.cap', {
      key: 'demo,1',
      referencedKeys: [],
      sentAt: new Date(),
      isPublicAlert: true,
      isCancellation: false,
      infos: [
        {
          senderName: 'Demo Weather Agency',
          headline: 'Flood Advisory',
          paragraphs: ['Heavy rain is expected for 12 hours. Rivers may overflow.'],
          severity: 'critical',
          isAllClear: false,
          expiresAt: addMilliseconds(new Date(), DAY_MS),
          rings: server.context.province.outline,
        },
      ],
    });
    const phone = await openPhone({ account, path: '/alert-desk' });
    await phone.waitForText('Flood Advisory');
    await capture(phone, 'alert-desk-full');
    await phone.tapButton(/Flood Advisory/);
    await capture(phone, 'alert-editor-feed-draft');
    await phone.tapButton('Back');
    await phone.tapButton(/Move to higher ground/);
    await phone.tapButton('Withdraw alert');
    await capture(phone, 'alert-editor-withdrawing');
    await phone.tapButton('Withdraw alert');
    await phone.waitForText(/^Past$/);
    await phone.page.getByText('Alert withdrawn').waitFor({ state: 'hidden' });
    await phone.setState({ isAirplaneMode: true });
    await phone.page.reload();
    await phone.waitForText(/No connection. Updated/);
    await capture(phone, 'alert-desk-offline');
    await phone.tapButton(/Move to higher ground/);
    await capture(phone, 'past-alert-full');
  },

  async unavailable({ createAccount, openPhone, capture }) {
    const account = await createAccount('dispatcher');
    const phone = await openPhone({
      account,
      path: '/alert-desk',
      preparePage: stallRequests(/\/alerts\/managed/),
    });
    await phone.waitForText('New alert');
    await capture(phone, 'alert-desk-loading');
    await failRequests(/\/alerts\/managed/)(phone.page);
    await phone.page.reload();
    await phone.waitForText('This did not load');
    await capture(phone, 'alert-desk-error');
  },
};
