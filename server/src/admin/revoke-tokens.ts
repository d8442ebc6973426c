import { mobileNumberSchema } from '@dispatch/common/api/fields';
import Joi from 'joi';
import { recordAudit } from '../features/audit/audit-repository';
import { deleteUserSessions } from '../features/auth/session-repository';
import { findUserByPhone } from '../features/users/user-repository';
import { runAdminWrite } from './admin-database';

export async function revokeTokens(options: { phone: string }): Promise<void> {
  const phone = Joi.attempt(options.phone, mobileNumberSchema.label('--phone'));
  const tokenCount = await runAdminWrite(async (write) => {
    const user = await findUserByPhone(write.transaction, phone);
    if (!user) throw new Error(`No account has the number ${phone}`);
    await recordAudit(write, null, 'user.tokens_revoked', user.id);
    write.closeSockets({ userId: user.id });
    return deleteUserSessions(write.transaction, user.id);
  });
  console.log(`${phone} is signed out on every phone. Tokens revoked: ${tokenCount}.`);
}
