import { Mutex } from 'async-mutex';

import { StorageFullError } from '../services/fileStore';
import type { SqlDatabase, SqlValue } from '../services/sqlDatabase';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** One connection whose operations run one at a time, so no query joins another's transaction. */
export interface Database {
  read<Result>(operation: (sql: SqlDatabase) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. Rejects with `StorageFullError` when the disk is full. */
  write(operation: (sql: SqlDatabase) => Promise<unknown>): Promise<void>;
}

async function runTransaction(sql: SqlDatabase, operation: (sql: SqlDatabase) => Promise<unknown>) {
  try {
    await sql.execAsync('BEGIN');
    await operation(sql);
    await sql.execAsync('COMMIT');
  } catch (error) {
    // SQLite can roll back by itself; ROLLBACK then fails and must not replace the first error.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    const isDiskFull = String(error).includes('database or disk is full');
    throw isDiskFull
      ? new StorageFullError('SQLite reported a full disk.', { cause: error })
      : error;
  }
}

async function migrateDatabase(sql: SqlDatabase) {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version ${storedVersion} is above the supported version ${MIGRATIONS.length}.`,
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(sql, () =>
      sql.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

export async function prepareDatabase(sql: SqlDatabase): Promise<Database> {
  // A migration that rebuilds a table drops the old one, which must not cascade to other tables.
  await sql.execAsync('PRAGMA foreign_keys = OFF');
  await migrateDatabase(sql);
  await sql.execAsync('PRAGMA foreign_keys = ON');
  const mutex = new Mutex();
  return {
    read: (operation) => mutex.runExclusive(() => operation(sql)),
    write: (operation) => mutex.runExclusive(() => runTransaction(sql, operation)),
  };
}

/**
 * Replaces NUL and lone surrogates with U+FFFD. iOS ends a bound string at its first NUL, and a lone
 * surrogate has no UTF-8 encoding.
 */
export function toSqlText(text: string): string {
  // With the `u` flag, Babel's output also matches the character before a lone low surrogate.
  return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\0\uD800-\uDFFF]/g, (match) =>
    match.length === 2 ? match : '\uFFFD',
  );
}

/** Inserts `rows` with one statement. `table` and the keys of the rows must not be user input. */
export async function insertRows(
  sql: SqlDatabase,
  table: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow);
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const values = rows.flatMap((row) => columns.map((column) => row[column] ?? null));
  await sql.runAsync(
    `INSERT INTO ${table} (${columnList}) VALUES ${rows.map(() => placeholders).join(', ')}`,
    values.map((value) => (typeof value === 'string' ? toSqlText(value) : value)),
  );
}
