import Joi from 'joi';
import { mobileNumberSchema } from './fields';
import { fullNameSchema, type Role, ROLES, STAFF_ROLES, type User } from './users';

export type StaffRole = (typeof STAFF_ROLES)[number];

export interface StaffMember extends Pick<User, 'id' | 'phone' | 'fullName' | 'role'> {
  unitName: string | null;
}

export interface AddStaffRequest {
  phone: string;
  /** Ignored when the number's account already has a name. */
  fullName: string;
  role: StaffRole;
}

export const addStaffSchema = Joi.object<AddStaffRequest, true>({
  phone: mobileNumberSchema,
  fullName: fullNameSchema,
  role: Joi.string().valid(...STAFF_ROLES),
});

export interface RoleRequest {
  /** `citizen` removes the user from the staff. */
  role: Role;
}

export const roleSchema = Joi.object<RoleRequest, true>({ role: Joi.string().valid(...ROLES) });
