import Joi from 'joi';
import { DateTime } from 'luxon';
import { parseContactNumber, parseMobileNumber } from '../domain/phone-number';

/** Every key is required unless its schema says `optional()`. */
export const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  presence: 'required',
  stripUnknown: { objects: true },
};

export const MAX_NAME_LENGTH = 100;

/** An ISO 8601 instant. */
export type Timestamp = string;

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

export interface IdParams {
  id: string;
}

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/**
 * PostgreSQL rejects U+0000, and in JSON an unpaired surrogate, such as half of a truncated emoji.
 * A control character becomes a space, which keeps words apart.
 */
export function normalizeText(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .replace(/\p{Cs}/gu, '\uFFFD')
    .normalize('NFC')
    .trim();
}

export function createTextSchema(maxLength: number): Joi.StringSchema {
  return Joi.string()
    .empty(
      Joi.string()
        .allow('')
        .pattern(/^[\s\p{Cc}]*$/u),
    )
    .custom((value: string, helpers) => {
      const text = normalizeText(value);
      return countCharacters(text) > maxLength
        ? helpers.error('string.max', { limit: maxLength })
        : text;
    });
}

export const idSchema = Joi.string().guid({ separator: '-', wrapper: false }).lowercase();

export const idParamsSchema = Joi.object<IdParams, true>({ id: idSchema });

export const requestIdSchema = Joi.string().pattern(/^[\w.:-]{1,100}$/);

export const latSchema = Joi.number().unsafe().min(-90).max(90);
export const lngSchema = Joi.number().unsafe().min(-180).max(180);
export const accuracySchema = Joi.number().unsafe().min(0).max(1_000_000);

/** Without an offset, a time would be read in the server's zone. */
const TIMESTAMP_PATTERN = /^(19|2\d)\d\d-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:?\d\d)$/;

function parseTimestamp(text: string): Timestamp | null {
  return TIMESTAMP_PATTERN.test(text) ? DateTime.fromISO(text, { zone: 'utc' }).toISO() : null;
}

export const timestampSchema = Joi.string()
  .custom((value: string, helpers) => parseTimestamp(value) ?? helpers.error('any.invalid'))
  .messages({ 'any.invalid': '{{#label}} must be an ISO 8601 date and time with a UTC offset' });

export const villageCodeSchema = createTextSchema(MAX_NAME_LENGTH);

export const mobileNumberSchema = Joi.string()
  .max(40)
  .custom((value: string, helpers) => parseMobileNumber(value) ?? helpers.error('any.invalid'))
  .messages({ 'any.invalid': '{{#label}} must be a Philippine mobile number' });

export const contactNumberSchema = Joi.string()
  .max(40)
  .empty('')
  .custom((value: string, helpers) => parseContactNumber(value) ?? helpers.error('any.invalid'))
  .messages({ 'any.invalid': '{{#label}} must be a valid phone number' });
