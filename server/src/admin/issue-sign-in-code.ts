import { CODE_LIFETIME_MS } from '@dispatch/common/api/auth';
import { mobileNumberSchema } from '@dispatch/common/api/fields';
import { MINUTE_MS } from '@dispatch/common/domain/durations';
import Joi from 'joi';
import { issueStaffCode } from '../features/auth/sign-in-service';
import { readSettings } from '../settings';
import { runAdminWrite } from './admin-database';

export async function issueSignInCode(options: { phone: string }): Promise<void> {
  const phone = Joi.attempt(options.phone, mobileNumberSchema.label('--phone'));
  const { SERVER_SECRET } = readSettings(process.env, ['SERVER_SECRET']);
  const code = await runAdminWrite(({ transaction, now }) =>
    issueStaffCode(transaction, SERVER_SECRET, phone, now),
  );
  console.log(`${code} signs ${phone} in for the next ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`);
  console.log('In the app, enter the number and choose "I already have a code".');
}
