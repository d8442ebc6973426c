import Joi from 'joi';
import type { AlertArea } from '../domain/alert-area';
import { DAY_MS } from '../domain/durations';
import { createTextSchema, latSchema, lngSchema, type Timestamp, timestampSchema } from './fields';

export const MAX_ALERT_TITLE_LENGTH = 120;
export const MAX_ALERT_BODY_LENGTH = 4000;
export const MAX_ALERT_DURATION_MS = 30 * DAY_MS;
export const MIN_ALERT_RADIUS_KM = 0.1;
const MAX_ALERT_RADIUS_KM = 200;
export const MAX_ALERT_POLYGON_COUNT = 20;
export const MAX_RING_POSITION_COUNT = 200;

/** From the least to the most severe. */
export const ALERT_SEVERITIES = ['info', 'warning', 'critical'] as const;
export type AlertSeverity = (typeof ALERT_SEVERITIES)[number];

export type AlertStatus = 'draft' | 'published' | 'withdrawn';

/** Every reason but `dispatcher` comes from the weather feed. */
export type WithdrawalReason = 'dispatcher' | 'replaced' | 'cancelled' | 'all_clear';

export interface AlertContent extends AlertArea {
  title: string;
  body: string;
  severity: AlertSeverity;
  expiresAt: Timestamp;
}

export interface AlertRequest extends AlertContent {
  isDraft: boolean;
}

export interface Alert extends AlertContent {
  id: string;
  /** The agency whose message the alert was drafted from. */
  sourceName: string | null;
  villageCount: number;
  /** Whether the area touches the caller's village. */
  isHomeAffected: boolean;
  publishedAt: Timestamp | null;
}

/** An alert as a dispatcher sees it. */
export interface ManagedAlert extends Alert {
  status: AlertStatus;
  withdrawalReason: WithdrawalReason | null;
  /** Publishing this draft withdraws that alert. */
  replacesAlertId: string | null;
}

export interface AlertReach {
  villageCount: number;
  municipalities: string[];
}

export function compareSeverities(first: AlertSeverity, second: AlertSeverity): number {
  return ALERT_SEVERITIES.indexOf(first) - ALERT_SEVERITIES.indexOf(second);
}

const ringSchema = Joi.array()
  .min(4)
  .items(Joi.array().ordered(lngSchema.required(), latSchema.required()))
  .custom((ring: number[][], helpers) =>
    String(ring[0]) === String(ring.at(-1))
      ? ring
      : helpers.message({ custom: '{{#label}} must end with its first position' }),
  );

const ABSENT_SCHEMA = Joi.valid(null).optional().default(null);
const UNLESS_POLYGONS = { is: null, otherwise: ABSENT_SCHEMA };

const AREA_FIELDS = {
  polygons: Joi.array()
    .min(1)
    .max(MAX_ALERT_POLYGON_COUNT)
    .items(ringSchema.max(MAX_RING_POSITION_COUNT))
    .allow(null)
    .optional()
    .default(null),
  centerLat: latSchema.when('polygons', UNLESS_POLYGONS),
  centerLng: lngSchema.when('polygons', UNLESS_POLYGONS),
  radiusKm: Joi.number()
    .min(MIN_ALERT_RADIUS_KM)
    .max(MAX_ALERT_RADIUS_KM)
    .when('polygons', UNLESS_POLYGONS),
};

export const alertAreaSchema = Joi.object<AlertArea, true>(AREA_FIELDS);

export const alertRequestSchema = Joi.object<AlertRequest, true>({
  title: createTextSchema(MAX_ALERT_TITLE_LENGTH),
  body: createTextSchema(MAX_ALERT_BODY_LENGTH),
  severity: Joi.string().valid(...ALERT_SEVERITIES),
  expiresAt: timestampSchema,
  isDraft: Joi.boolean().optional().default(false),
  ...AREA_FIELDS,
});
