import { mobileNumberSchema } from '@dispatch/common/api/fields';
import Joi from 'joi';
import { createSmtpMailer } from '../adapters/smtp-mailer';
import { readSettings } from '../settings';
import { sendSms } from '../sms';

const TEST_TEXT = 'This is a test message from the emergency dispatch server. No action is needed.';

export async function sendTestSms(options: { phone: string }): Promise<void> {
  const phone = Joi.attempt(options.phone, mobileNumberSchema.label('--phone'));
  const settings = readSettings(process.env, [
    'SMTP_URL',
    'MAIL_FROM',
    'SMS_GATEWAY_ADDRESS_TEMPLATE',
  ]);
  const mailer = createSmtpMailer(settings.SMTP_URL);
  await sendSms({ mailer, settings }, phone, TEST_TEXT).catch((error: Error) => {
    throw new Error(`The server at SMTP_URL did not accept the message: ${error.message}`, {
      cause: error,
    });
  });
  console.log(`The SMTP server accepted a message for ${phone}. Check that the phone receives it.`);
}
