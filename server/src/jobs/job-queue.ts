import { SECOND_MS } from '@dispatch/common/domain/durations';
import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';
import { CONNECTION_TIMEOUT_MS, type Database, QUERY_TIMEOUT_MS } from '../database/database';
import type { ServerDependencies } from '../server-context';
import { sendSms } from '../sms';
import { type JobName, type JobPayloads, WORKER_OPTIONS } from './job-payloads';

export type EnqueueJobs = <Name extends JobName>(
  name: Name,
  payloads: JobPayloads[Name][],
  delayMs?: number,
) => Promise<void>;

/** Calls to outside services, which are retried and never delay a request. */
export interface JobQueue {
  enqueueJobs: EnqueueJobs;
  /** Jobs enqueued through the result commit or roll back with `transaction`. */
  bindTransaction(transaction: Database): EnqueueJobs;
  /** Runs the jobs of a batch concurrently, and retries only those that fail. */
  startWorker<Name extends JobName>(
    name: Name,
    runJob: (payload: JobPayloads[Name]) => Promise<void>,
  ): Promise<void>;
  /** Passes a whole batch to `runJobs`, and retries all of it on failure. */
  startBatchWorker<Name extends JobName>(
    name: Name,
    runJobs: (payloads: JobPayloads[Name][]) => Promise<void>,
  ): Promise<void>;
  countPendingJobs(name: JobName): Promise<number>;
  stop(): Promise<void>;
}

/** pg-boss passes these to its pg pool. */
const POOL_OPTIONS = {
  max: 2,
  connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  query_timeout: QUERY_TIMEOUT_MS,
};
const QUEUE_OPTIONS = { retryLimit: 6, retryDelay: 5, retryBackoff: true, expireInSeconds: 60 };
/** Maintenance returns the expired jobs of a process that has crashed to their queue. */
const MAINTENANCE_INTERVAL_S = 30;

export async function startJobQueue(dependencies: ServerDependencies): Promise<JobQueue> {
  const { settings, logger } = dependencies;
  const boss = new PgBoss({
    connectionString: settings.DATABASE_URL,
    ...POOL_OPTIONS,
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_S,
  });
  boss.on('error', (error) => logger.warn(error, 'Job queue error'));
  await boss.start();

  function createEnqueueJobs(db?: PgBoss.Db): EnqueueJobs {
    return async (name, payloads, delayMs = 0) => {
      if (payloads.length === 0) return;
      const startAfter = `${delayMs / SECOND_MS} seconds`;
      await boss.insert(
        payloads.map((data) => ({ name, data, startAfter })),
        { db },
      );
    };
  }

  async function pollQueue<Name extends JobName>(
    name: Name,
    handleJobs: (jobs: PgBoss.Job<JobPayloads[Name]>[]) => Promise<void>,
  ): Promise<void> {
    await boss.createQueue(name, { name, ...QUEUE_OPTIONS });
    await boss.work(name, WORKER_OPTIONS[name], handleJobs);
  }

  /** An error's message can hold a phone number or a push token, so only its code is logged. */
  async function failJobs(
    name: JobName,
    jobs: { id: string }[],
    error: Error & { code?: string },
  ): Promise<void> {
    logger.warn({ code: error.code ?? error.name }, `${jobs.length} ${name} jobs failed`);
    await boss.fail(
      name,
      jobs.map(({ id }) => id),
    );
  }

  const jobQueue: JobQueue = {
    enqueueJobs: createEnqueueJobs(),
    bindTransaction: (transaction) =>
      createEnqueueJobs({
        executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)),
      }),
    startWorker: (name, runJob) =>
      pollQueue(name, async (jobs) => {
        const results = await Promise.allSettled(jobs.map(({ data }) => runJob(data)));
        const firstFailure = results.find((result) => result.status === 'rejected');
        const failedJobs = jobs.filter((_job, index) => results[index]?.status === 'rejected');
        if (firstFailure) await failJobs(name, failedJobs, firstFailure.reason);
      }),
    startBatchWorker: (name, runJobs) =>
      pollQueue(name, (jobs) =>
        runJobs(jobs.map(({ data }) => data)).catch((error: Error) => failJobs(name, jobs, error)),
      ),
    countPendingJobs: (name) => boss.getQueueSize(name),
    stop: () => boss.stop(),
  };
  await jobQueue.startWorker('send_sms', ({ phone, text }) => sendSms(dependencies, phone, text));
  return jobQueue;
}
