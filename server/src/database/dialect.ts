import {
  type Dialect,
  PostgresDialect,
  type PostgresPoolClient,
  PostgresQueryCompiler,
  type QueryCompiler,
  type UnknownRow,
} from 'kysely';
import type pg from 'pg';
import { createStatementRunner } from './prepared-statements';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function toCamelCase(name: string): string {
  return name.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(toSnakeCase(identifier));
  }
}

class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

/** The result of several statements, such as a migration, has no `rows`. */
function buildRows({ fields, rows = [] }: pg.QueryArrayResult): UnknownRow[] {
  if (rows.length === 0) return [];
  const keys = fields.map((field) => toCamelCase(field.name));
  // V8 turns an object that gains many keys one by one into a slow dictionary.
  const emptyRow: UnknownRow = Object.fromEntries(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}

/**
 * Maps camelCase names in the code to snake_case names in PostgreSQL. Kysely's CamelCasePlugin does
 * so by copying every query and row, which is the largest cost of an SOS and of the queue.
 */
export function createDialect(pool: pg.Pool): Dialect {
  const runStatement = createStatementRunner();

  async function connectClient(): Promise<PostgresPoolClient> {
    const client = await pool.connect();
    const runQuery = (text: string, values: unknown[] = []): unknown =>
      runStatement(client, text, values).then((result) => ({
        command: result.command,
        rowCount: result.rowCount,
        rows: buildRows(result),
      }));
    // Kysely calls the other overload of `query` only when it is configured with a cursor.
    return { query: runQuery as PostgresPoolClient['query'], release: client.release };
  }

  return new SnakeCaseDialect({ pool: { connect: connectClient, end: () => pool.end() } });
}
