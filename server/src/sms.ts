import { DateTime } from 'luxon';
import type { Settings } from './settings';

export interface Mailer {
  sendMail(mail: { from: string; to: string; text: string }): Promise<void>;
}

type SmsSettings = Pick<Settings, 'MAIL_FROM' | 'SMS_GATEWAY_ADDRESS_TEMPLATE'>;

/** Sends through the office's email-to-SMS gateway. Carriers block a `text` that holds a link. */
export function sendSms(
  { mailer, settings }: { mailer: Mailer; settings: SmsSettings },
  phone: string,
  text: string,
): Promise<void> {
  const to = settings.SMS_GATEWAY_ADDRESS_TEMPLATE.replace('{phone}', phone.replace('+', ''));
  return mailer.sendMail({ from: settings.MAIL_FROM, to, text });
}

export function formatSmsTime(date: Date, timeZone: string): string {
  return DateTime.fromJSDate(date, { zone: timeZone }).toFormat('h:mm a', { locale: 'en-US' });
}
