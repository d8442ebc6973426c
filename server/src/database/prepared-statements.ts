import pg from 'pg';

/** Bounds the memory that plans take in each PostgreSQL process. */
const MAX_STATEMENT_COUNT = 500;
/** A longer list is a multi-row insert, whose text changes with its number of rows. */
const MAX_PARAMETER_COUNT = 30;

type RunStatement = (
  client: pg.PoolClient,
  text: string,
  values: unknown[],
) => Promise<pg.QueryArrayResult>;

/**
 * Kysely sends unnamed statements, which PostgreSQL parses and plans on every execution. The
 * resulting function names them, so that pg prepares each once per connection.
 */
export function createStatementRunner(): RunStatement {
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

  return async (client, text, values) => {
    try {
      const name = getStatementName(text, values);
      return await client.query({ name, text, values, rowMode: 'array' });
    } catch (error) {
      // After a newer process has added a column, a prepared `select *` would fail for good.
      if (error instanceof pg.DatabaseError && error.routine === 'RevalidateCachedQuery') {
        namesByText.clear();
      }
      throw error;
    }
  };
}
