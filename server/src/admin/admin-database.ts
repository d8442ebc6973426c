import { createDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { createEventScope, type EventScope } from '../database/write';
import { createLogger } from '../logger';
import { type BusMessage, encodeMessages, notifyListeners } from '../realtime/event-bus';
import { readSettings } from '../settings';

/**
 * Migrates the database at DATABASE_URL, then runs `applyChanges` in one transaction. Its events
 * reach every running API process at the commit.
 */
export async function runAdminWrite<Result>(
  applyChanges: (write: EventScope) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = readSettings(process.env, ['DATABASE_URL']);
  await migrateDatabase(DATABASE_URL);
  const database = createDatabase(DATABASE_URL, createLogger(), { max: 1 });
  try {
    return await database.transaction().execute(async (transaction) => {
      const messages: BusMessage[] = [];
      const result = await applyChanges(createEventScope(transaction, new Date(), messages));
      await notifyListeners(transaction, encodeMessages(messages));
      return result;
    });
  } finally {
    await database.destroy();
  }
}
