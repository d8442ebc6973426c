import Joi from 'joi';
import { parseContactNumber } from '../domain/phone-number';
import { createTextSchema, idSchema, MAX_NAME_LENGTH, mobileNumberSchema } from './fields';

export const MAX_HOTLINE_COUNT = 200;

/** In display order. A fixed list, so that every reader sees the groups in their own language. */
export const HOTLINE_CATEGORIES = [
  'rescue',
  'medical',
  'fire',
  'police',
  'utilities',
  'other',
] as const;
export type HotlineCategory = (typeof HOTLINE_CATEGORIES)[number];

export interface HotlineRequest {
  category: HotlineCategory;
  label: string;
  /** A short code such as 143, otherwise E.164. */
  number: string;
}

export interface Hotline extends HotlineRequest {
  id: string;
  sortOrder: number;
}

/** Each is null until the office has entered it. */
export interface OfficeNumbers {
  dispatchNumber: string | null;
  /** Receives the SOS text of a phone that has no data connection. */
  smsNumber: string | null;
}

export interface HotlineDirectory extends OfficeNumbers {
  items: Hotline[];
}

export interface HotlineOrderRequest {
  ids: string[];
}

function parseHotlineNumber(text: string): string | null {
  const digits = text.replace(/[\s.()-]/g, '');
  return /^[1-9]\d{2,4}$/.test(digits) ? digits : parseContactNumber(text);
}

const hotlineNumberSchema = Joi.string()
  .max(40)
  .custom((value: string, helpers) => parseHotlineNumber(value) ?? helpers.error('any.invalid'))
  .messages({ 'any.invalid': '{{#label}} must be a short code or a number with its area code' });

export const hotlineRequestSchema = Joi.object<HotlineRequest, true>({
  category: Joi.string().valid(...HOTLINE_CATEGORIES),
  label: createTextSchema(MAX_NAME_LENGTH),
  number: hotlineNumberSchema,
});

export const hotlineOrderRequestSchema = Joi.object<HotlineOrderRequest, true>({
  ids: Joi.array().max(MAX_HOTLINE_COUNT).items(idSchema.optional()).unique(),
});

export const officeNumbersSchema = Joi.object<OfficeNumbers, true>({
  dispatchNumber: hotlineNumberSchema.trim().empty('').allow(null).optional().default(null),
  smsNumber: mobileNumberSchema.trim().empty('').allow(null).optional().default(null),
});
