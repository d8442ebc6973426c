import {
  type Count,
  DISPATCH_STANDARD_SECONDS,
  type OutcomeGroup,
  type ResponseTime,
  type Statistics,
} from '@dispatch/common/api/statistics';
import type { IncidentType } from '@dispatch/common/domain/incident-type';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { listTrendKeys, type LocalPeriod } from './local-period';

function countBy<Key>(key: RawBuilder<Key>): RawBuilder<Count<Key>[]> {
  return sql`(
    select coalesce(json_agg(groups order by count desc, key), '[]')
    from (select ${key} as key, count(*) from counted group by 1) groups
  )`;
}

function summarizeTimeUntil(reachedAt: RawBuilder<unknown>): RawBuilder<ResponseTime> {
  return sql`(
    select json_build_object(
      'sampleCount', count(seconds),
      'withinStandardCount', count(*) filter (where seconds <= ${DISPATCH_STANDARD_SECONDS}),
      'medianSeconds', round(percentile_cont(0.5) within group (order by seconds)),
      'p90Seconds', round(percentile_cont(0.9) within group (order by seconds))
    )
    from (select date_part('epoch', ${reachedAt} - created_at) as seconds from counted) durations
  )`;
}

export async function readStatistics(database: Database, period: LocalPeriod): Promise<Statistics> {
  const { trendUnit, timeZone } = period;
  const inPeriod = database
    .selectFrom('incidents')
    .where('createdAt', '>=', period.start.toJSDate())
    .where('createdAt', '<', period.end.toJSDate());

  const { acknowledge, dispatch, arrive, byTime, ...counts } = await database
    .with('counted', () =>
      inPeriod
        .leftJoin('villages', 'villages.code', 'incidents.villageCode')
        .where('primaryIncidentId', 'is', null)
        .select([
          'type',
          'municipality',
          'channel',
          'createdAt',
          'acknowledgedAt',
          'dispatchedAt',
          'arrivedAt',
        ])
        .select(
          sql`case when closed_at is null then 'open' else coalesce(outcome, status) end`.as(
            'outcome',
          ),
        ),
    )
    .selectNoFrom([
      sql<number>`(select count(*)::integer from counted)`.as('incidentCount'),
      sql<number>`${inPeriod.where('primaryIncidentId', 'is not', null).select(sql`count(*)::integer`.as('count'))}`.as(
        'linkedReportCount',
      ),
      countBy(sql<IncidentType>`type`).as('byType'),
      countBy(sql<string | null>`municipality`).as('byMunicipality'),
      countBy(sql<OutcomeGroup>`outcome`).as('byOutcome'),
      countBy(sql<string>`date_trunc(${trendUnit}, created_at at time zone ${timeZone})`).as(
        'byTime',
      ),
      // A logged call is acknowledged as it is created, which would flatter this figure.
      summarizeTimeUntil(sql`(case when channel = 'app' then acknowledged_at end)`).as(
        'acknowledge',
      ),
      summarizeTimeUntil(sql`dispatched_at`).as('dispatch'),
      summarizeTimeUntil(sql`arrived_at`).as('arrive'),
    ])
    .executeTakeFirstOrThrow();

  const trend = listTrendKeys(period).map((key) => ({
    key,
    count: byTime.find((group) => group.key.startsWith(key))?.count ?? 0,
  }));
  return { ...counts, trendUnit, trend, responseTimes: { acknowledge, dispatch, arrive } };
}
