import { findSignInCode } from '@dispatch/dev/server/sms-gateway';

/** Signs a freshly installed browser phone in through its screens. */
export async function signIn(browserPhone, server, phoneNumber) {
  await browserPhone.waitForText('Choose your language');
  await browserPhone.tapButton('Continue');
  await browserPhone.page.getByLabel('Mobile number').fill(phoneNumber);
  await browserPhone.tapButton('Send code');
  await browserPhone.waitForText('Enter the code');
  await browserPhone.page
    .getByLabel('Code', { exact: true })
    .fill(findSignInCode(server.smsGateway, phoneNumber));
}
