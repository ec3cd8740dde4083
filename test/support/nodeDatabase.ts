import { Database } from 'node-sqlite3-wasm';

import type { SqlDatabase, SqlValue } from '../../src/services/sqlDatabase';

/** Opens real SQLite behind the interface that expo-sqlite has on a phone. */
export function openNodeDatabase(
  filename = ':memory:',
  options: { readOnly?: boolean } = {},
): SqlDatabase & { close(): void } {
  const database = new Database(filename, options);
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, parameters) => database.run(source, parameters),
    getAllAsync: async <Row>(source: string, parameters: SqlValue[]) =>
      database.all(source, parameters) as Row[],
    close: () => database.close(),
  };
}
