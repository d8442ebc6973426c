import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedSms {
  /** E.164 */
  phone: string;
  text: string;
}

export interface SmsGateway {
  smtpUrl: string;
  addressTemplate: string;
  messages: ReceivedSms[];
  /** While false, the gateway refuses every message. */
  isAvailable: boolean;
  onMessage?: (sms: ReceivedSms) => void;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that stands in for the office's email-to-SMS gateway. */
export async function startSmsGateway(): Promise<SmsGateway> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, callback) =>
      callback(gateway.isAvailable ? undefined : new Error('Gateway unavailable')),
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        for (const { address } of session.envelope.rcptTo) {
          const sms = { phone: `+${address.split('@')[0]}`, text: mail.text?.trim() ?? '' };
          gateway.messages.push(sms);
          gateway.onMessage?.(sms);
        }
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const gateway: SmsGateway = {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    addressTemplate: '{phone}@sms.example',
    messages: [],
    isAvailable: true,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return gateway;
}

export function findSignInCode(gateway: SmsGateway, phone: string): string | undefined {
  return gateway.messages.findLast((sms) => sms.phone === phone)?.text.match(/\d{6}/)?.[0];
}
