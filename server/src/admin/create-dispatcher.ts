import { mobileNumberSchema } from '@dispatch/common/api/fields';
import { fullNameSchema } from '@dispatch/common/api/users';
import Joi from 'joi';
import { applyRoleChange } from '../features/staff/role-change';
import { lockRoles } from '../features/staff/staff-repository';
import { findOrCreateUser, updateUser } from '../features/users/user-repository';
import { runAdminWrite } from './admin-database';

export async function createDispatcher(options: { phone: string; name: string }): Promise<void> {
  const phone = Joi.attempt(options.phone, mobileNumberSchema.label('--phone'));
  const fullName = Joi.attempt(options.name, fullNameSchema.required().label('--name'));
  await runAdminWrite(async (write) => {
    const { transaction, now } = write;
    await lockRoles(transaction);
    const user = await findOrCreateUser(transaction, phone, now);
    await applyRoleChange(write, null, user, 'dispatcher');
    await updateUser(transaction, user.id, { fullName, verification: 'verified' });
  });
  console.log(`${fullName} can now sign in as a dispatcher with ${phone}.`);
}
