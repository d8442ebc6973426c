import Joi from 'joi';
import { DateTime } from 'luxon';
import { SECOND_MS } from '../domain/durations';
import type { ClosedStatus, IncidentOutcome } from '../domain/incident-status';
import type { IncidentType } from '../domain/incident-type';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from './incidents';

export const DISPATCH_STANDARD_SECONDS = ACKNOWLEDGEMENT_TIMEOUT_MS / SECOND_MS;
export const MAX_PERIOD_DAYS = 366;

/** Days in the province's time zone, as YYYY-MM-DD. Both are included. */
export interface Period {
  from: string;
  to: string;
}

export function countPeriodDays({ from, to }: Period): number {
  const options = { zone: 'utc' };
  return DateTime.fromISO(to, options).diff(DateTime.fromISO(from, options), 'days').days + 1;
}

const daySchema = Joi.string()
  .pattern(/^2\d{3}-\d\d-\d\d$/, 'YYYY-MM-DD')
  .custom((day: string, helpers) =>
    DateTime.fromISO(day).isValid ? day : helpers.error('any.invalid'),
  )
  .messages({ 'any.invalid': '{{#label}} must be a calendar date' });

export const periodSchema = Joi.object<Period, true>({
  from: daySchema,
  to: daySchema.custom((to: string, helpers) => {
    const dayCount = countPeriodDays({ from: helpers.state.ancestors[0].from, to });
    return dayCount >= 1 && dayCount <= MAX_PERIOD_DAYS
      ? to
      : helpers.message({ custom: `"from" to "to" must span 1 to ${MAX_PERIOD_DAYS} days` });
  }),
});

export interface Count<Key> {
  key: Key;
  count: number;
}

export interface ResponseTime {
  /** The incidents that have reached the step. The percentiles are null when it is 0. */
  sampleCount: number;
  withinStandardCount: number;
  medianSeconds: number | null;
  p90Seconds: number | null;
}

export const RESPONSE_STEPS = ['acknowledge', 'dispatch', 'arrive'] as const;
export type ResponseStep = (typeof RESPONSE_STEPS)[number];

/** A closed incident without an outcome is grouped by its status. */
export type OutcomeGroup = IncidentOutcome | ClosedStatus | 'open';

export type TrendUnit = 'hour' | 'day' | 'month';

export interface Statistics {
  incidentCount: number;
  /** Reports that are linked to another incident. No other figure includes them. */
  linkedReportCount: number;
  byType: Count<IncidentType>[];
  /** The key is null outside the province. */
  byMunicipality: Count<string | null>[];
  byOutcome: Count<OutcomeGroup>[];
  trendUnit: TrendUnit;
  /** Every `trendUnit` of the period, keyed by its local start as YYYY-MM-DDTHH. */
  trend: Count<string>[];
  responseTimes: Record<ResponseStep, ResponseTime>;
}
