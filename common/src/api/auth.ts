import Joi from 'joi';
import { MINUTE_MS } from '../domain/durations';
import type { Language } from '../domain/language';
import { mobileNumberSchema } from './fields';
import { languageSchema, type User } from './users';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const CODE_RESEND_INTERVAL_MS = MINUTE_MS;

export interface CodeRequest {
  phone: string;
  /** The language of the SMS. Defaults to that of the number's account, otherwise to English. */
  language?: Language;
}

export const codeRequestSchema = Joi.object<CodeRequest, true>({
  phone: mobileNumberSchema,
  language: languageSchema.optional(),
});

export interface VerifyCodeRequest {
  phone: string;
  code: string;
  /** Becomes the account's language. */
  language?: Language;
}

export const verifyCodeSchema = Joi.object<VerifyCodeRequest, true>({
  phone: mobileNumberSchema,
  code: Joi.string().replace(/[\s-]/g, '').length(CODE_LENGTH).pattern(/^\d+$/, 'digits'),
  language: languageSchema.optional(),
});

export interface Session {
  token: string;
  user: User;
}
