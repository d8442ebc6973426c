import Joi from 'joi';
import { DateTime } from 'luxon';
import { type Language, LANGUAGES } from '../domain/language';
import {
  contactNumberSchema,
  createTextSchema,
  MAX_NAME_LENGTH,
  type Timestamp,
  timestampSchema,
  villageCodeSchema,
} from './fields';

export const STAFF_ROLES = ['dispatcher', 'responder'] as const;
export const ROLES = ['citizen', ...STAFF_ROLES] as const;
export type Role = (typeof ROLES)[number];

export type Verification = 'unverified' | 'pending' | 'verified' | 'rejected';

export const MAX_REJECT_REASON_LENGTH = 300;

/** The `falseAlarmCount` at which an account returns to `pending`. */
export const FALSE_ALARM_LIMIT = 3;

/** With `identity_changed` the user stays verified; with the others they are pending. */
export type ReviewReason = 'photos' | 'false_alarms' | 'identity_changed';

/** The profile fields that verification compares with an ID. */
export type Identity = Pick<User, 'fullName' | 'birthdate'>;

/** Increases when the meaning of the privacy notice changes. */
export const PRIVACY_NOTICE_VERSION = 1;

export interface ConsentRequest {
  version: number;
}

export const consentSchema = Joi.object<ConsentRequest, true>({
  version: Joi.number().integer().min(1).max(PRIVACY_NOTICE_VERSION),
});

export interface DeletionResult {
  /** False when deletion waits for the user's open incident to close. */
  isDeleted: boolean;
}

/** A disabled push still reaches the inbox. Nothing disables a notification to staff. */
export interface Preferences {
  language: Language;
  isIncidentPushEnabled: boolean;
  isAlertPushEnabled: boolean;
}

export const languageSchema = Joi.string().valid(...LANGUAGES);

export const preferencesSchema = Joi.object<Partial<Preferences>, true>({
  language: languageSchema.optional(),
  isIncidentPushEnabled: Joi.boolean().optional(),
  isAlertPushEnabled: Joi.boolean().optional(),
}).min(1);

export interface User extends Preferences {
  id: string;
  phone: string;
  fullName: string | null;
  birthdate: string | null;
  villageCode: string | null;
  emergencyContactPhone: string | null;
  role: Role;
  verification: Verification;
  /** Null unless the account waits for a dispatcher's review. */
  reviewReason: ReviewReason | null;
  rejectReason: string | null;
  consentedAt: Timestamp | null;
  /** Set while deletion waits for the user's open incident to close. */
  deletionRequestedAt: Timestamp | null;
  createdAt: Timestamp;
}

export interface ProfileRequest {
  fullName: string;
  /** YYYY-MM-DD */
  birthdate: string;
  villageCode: string;
  emergencyContactPhone: string;
}

const birthdateSchema = Joi.string()
  .custom((value: string, helpers) => {
    const date = DateTime.fromFormat(value, 'yyyy-MM-dd');
    const isPlausible = date.isValid && date.year >= 1900 && date <= DateTime.now();
    return isPlausible ? value : helpers.error('any.invalid');
  })
  .messages({ 'any.invalid': '{{#label}} must be a past date in the form YYYY-MM-DD' });

/** One line with at least one letter. */
export const fullNameSchema = createTextSchema(MAX_NAME_LENGTH)
  .custom((name: string) => name.replace(/\s+/g, ' '))
  .pattern(/\p{L}/u, 'letter')
  .messages({ 'string.pattern.name': '{{#label}} must contain a letter' });

export const profileSchema = Joi.object<ProfileRequest, true>({
  fullName: fullNameSchema,
  birthdate: birthdateSchema,
  villageCode: villageCodeSchema,
  emergencyContactPhone: contactNumberSchema,
});

const VERIFICATION_METHODS = ['id_photo', 'in_person'] as const;
export type VerificationMethod = (typeof VERIFICATION_METHODS)[number];

export interface VerificationDecisionRequest {
  decision: 'verified' | 'rejected';
  method: VerificationMethod;
  rejectReason?: string;
  /** The value that the reviewer saw. The decision is refused if it has changed since. */
  reviewRequestedAt?: Timestamp;
}

export const verificationDecisionSchema = Joi.object<VerificationDecisionRequest, true>({
  decision: Joi.string().valid('verified', 'rejected'),
  method: Joi.string()
    .valid(...VERIFICATION_METHODS)
    .optional()
    .default('id_photo'),
  rejectReason: createTextSchema(MAX_REJECT_REASON_LENGTH).when('decision', {
    is: 'verified',
    then: Joi.optional().strip(),
  }),
  reviewRequestedAt: timestampSchema.optional(),
});
