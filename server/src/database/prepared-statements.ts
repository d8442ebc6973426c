import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** Bounds the memory that plans take in each PostgreSQL process. */
const MAX_STATEMENT_COUNT = 500;
/** A longer list is a multi-row insert, whose text changes with its number of rows. */
const MAX_PARAMETER_COUNT = 30;

/**
 * Kysely sends unnamed statements, which PostgreSQL parses and plans on every execution. The
 * resulting pool names them, so that pg prepares each once per connection.
 */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const namesByText = new Map<string, string>();
  let nextNumber = 1;

  function getStatementName(text: string, values: unknown[]): string | undefined {
    // Other text without parameters, such as a migration, can hold several statements.
    const isSingleStatement = values.length > 0 || text.startsWith('select ');
    if (!isSingleStatement || values.length > MAX_PARAMETER_COUNT) return undefined;
    if (!namesByText.has(text) && namesByText.size < MAX_STATEMENT_COUNT) {
      namesByText.set(text, `statement_${nextNumber++}`);
    }
    return namesByText.get(text);
  }

  async function runStatement(
    client: pg.PoolClient,
    text: string,
    values: unknown[],
  ): Promise<pg.QueryResult> {
    try {
      return await client.query({ name: getStatementName(text, values), text, values });
    } catch (error) {
      // After a newer process has added a column, a prepared `select *` would fail for good.
      if (error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery') {
        namesByText.clear();
      }
      throw error;
    }
  }

  return {
    async connect() {
      const client = await pool.connect();
      const runQuery = (text: string, values: unknown[] = []): unknown =>
        runStatement(client, text, values);
      // Kysely calls the other overload of `query` only when it is configured with a cursor.
      return { query: runQuery as PostgresPoolClient['query'], release: client.release };
    },
    end: () => pool.end(),
  };
}
