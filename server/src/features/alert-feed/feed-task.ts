import { MINUTE_MS, SECOND_MS } from '@dispatch/common/domain/durations';
import type { PeriodicTask } from '../../jobs/periodic-tasks';
import type { ServerContext } from '../../server-context';
import { parseAtomFeed } from './atom-feed';
import { parseCapMessage } from './cap-message';
import { listImportedUrls } from './feed-message-repository';
import { importMessage } from './message-import';
import { fetchDocument } from './xml-document';

/** A run starts no request after this, because a shutdown waits for it. The next run continues. */
const MAX_RUN_DURATION_MS = 20 * SECOND_MS;

async function importMessageAt(
  context: ServerContext,
  url: string,
  feedUrl: string,
): Promise<void> {
  if (new URL(url).origin !== new URL(feedUrl).origin) {
    throw new Error('The link is outside the origin of CAP_FEED_URL');
  }
  await importMessage(context, url, parseCapMessage(await fetchDocument(url)));
}

async function importFeed(context: ServerContext, feedUrl: string): Promise<void> {
  const deadlineMs = context.clock.now().getTime() + MAX_RUN_DURATION_MS;
  const urls = parseAtomFeed(await fetchDocument(feedUrl), feedUrl);
  const importedUrls = await listImportedUrls(context.database, urls);
  for (const url of urls.filter((candidate) => !importedUrls.includes(candidate))) {
    if (context.clock.now().getTime() > deadlineMs) return;
    await importMessageAt(context, url, feedUrl).catch((error: Error) =>
      context.logger.warn(error, `Cannot import CAP message ${url}`),
    );
  }
}

export const importAlertFeedTask: PeriodicTask = {
  name: 'import_alert_feed',
  intervalMs: MINUTE_MS,
  async run(context) {
    const feedUrl = context.settings.CAP_FEED_URL;
    if (!feedUrl) return;
    await importFeed(context, feedUrl).catch((error: Error) =>
      context.logger.warn(error, 'Cannot read the feed at CAP_FEED_URL'),
    );
  },
};
