import { SECOND_MS } from '@dispatch/common/domain/durations';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../sms';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export function createSmtpMailer(smtpUrl: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
