import { existsSync } from 'node:fs';
import Joi from 'joi';
import { IANAZone } from 'luxon';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;

/** The server's settings, keyed by their environment variable. */
export interface Settings {
  DATABASE_URL: string;
  HOST: string;
  PORT: number;
  PUBLIC_URL: string;
  SERVER_SECRET: string;
  SMTP_URL: string;
  MAIL_FROM: string;
  SMS_GATEWAY_ADDRESS_TEMPLATE: string;
  MEDIA_DIRECTORY: string;
  MIN_FREE_DISK_BYTES: number;
  PROVINCE_DATA_DIRECTORY: string;
  /** Enables remote push. */
  EXPO_ACCESS_TOKEN?: string;
  TIME_ZONE: string;
  TRUSTED_PROXIES: string;
  MAX_CODES_PER_MINUTE: number;
  /** An Atom feed of CAP messages. Without it, nothing is fetched. */
  CAP_FEED_URL?: string;
  /** Enables GET /metrics, as its bearer token. */
  METRICS_TOKEN?: string;
}

const secretSchema = Joi.string()
  .min(MIN_SECRET_LENGTH)
  .custom((secret: string, helpers) =>
    new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS
      ? secret
      : helpers.message({ custom: '{{#label}} is weak; generate it with openssl rand -hex 32' }),
  );

const proxyListSchema = Joi.array().items(
  Joi.string()
    .trim()
    .ip({ version: ['ipv4', 'ipv6'] }),
  Joi.string().trim().valid('loopback', 'linklocal', 'uniquelocal'),
);

const SETTING_SCHEMAS: Record<keyof Settings, Joi.Schema> = {
  DATABASE_URL: Joi.string().pattern(/^postgres(ql)?:\/\//, 'a postgres:// URL'),
  HOST: Joi.string().hostname().optional().default('127.0.0.1'),
  PORT: Joi.number().port().optional().default(3000),
  PUBLIC_URL: Joi.string()
    .uri({ scheme: ['http', 'https'] })
    .replace(/\/+$/, ''),
  SERVER_SECRET: secretSchema,
  SMTP_URL: Joi.string().uri({ scheme: ['smtp', 'smtps'] }),
  MAIL_FROM: Joi.string().pattern(/.@./, 'an email address'),
  SMS_GATEWAY_ADDRESS_TEMPLATE: Joi.string().pattern(
    /\{phone\}.*@./,
    'an email address that contains {phone}',
  ),
  MEDIA_DIRECTORY: Joi.string(),
  MIN_FREE_DISK_BYTES: Joi.number().integer().min(0).optional().default(1_000_000_000),
  PROVINCE_DATA_DIRECTORY: Joi.string(),
  EXPO_ACCESS_TOKEN: Joi.string().optional(),
  TIME_ZONE: Joi.string()
    .custom((zone: string, helpers) =>
      IANAZone.isValidZone(zone) ? zone : helpers.error('any.invalid'),
    )
    .messages({ 'any.invalid': '{{#label}} must be an IANA time zone, such as Asia/Manila' })
    .optional()
    .default('Asia/Manila'),
  TRUSTED_PROXIES: Joi.string()
    .custom((list: string, helpers) =>
      proxyListSchema.validate(list.split(',')).error ? helpers.error('any.invalid') : list,
    )
    .messages({ 'any.invalid': '{{#label}} must be comma-separated addresses or CIDR ranges' })
    .optional()
    .default('loopback'),
  MAX_CODES_PER_MINUTE: Joi.number().integer().min(2).optional().default(300),
  CAP_FEED_URL: Joi.string()
    .uri({ scheme: ['http', 'https'] })
    .optional(),
  METRICS_TOKEN: secretSchema.optional(),
};

const SETTING_NAMES = Object.keys(SETTING_SCHEMAS) as (keyof Settings)[];

/** Variables that are already set take precedence over the file. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) process.loadEnvFile('.env');
}

/** Throws one error that names every missing or invalid setting in `names`, without its value. */
export function readSettings<Name extends keyof Settings>(
  environment: NodeJS.ProcessEnv,
  names: Name[],
): Pick<Settings, Name> {
  const schemas = Object.fromEntries(names.map((name) => [name, SETTING_SCHEMAS[name].empty('')]));
  const { value, error } = Joi.object(schemas).validate(
    { ...environment },
    {
      presence: 'required',
      stripUnknown: true,
      abortEarly: false,
      errors: { wrap: { label: false } },
      messages: { 'string.pattern.name': '{{#label}} must be {{#name}}' },
    },
  );
  if (error) throw new Error(`Invalid settings: ${error.message}`);
  return value;
}

export function readAllSettings(environment: NodeJS.ProcessEnv): Settings {
  return readSettings(environment, SETTING_NAMES);
}
