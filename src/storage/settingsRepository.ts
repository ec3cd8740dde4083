import { settingsSchema, type Settings } from '../domain/settings';
import type { Database } from './database';

export async function loadSettings(database: Database): Promise<Settings> {
  const rows = await database.read((sql) =>
    sql.getAllAsync<{ name: string; jsonValue: string }>(
      'SELECT * FROM settings WHERE json_valid(jsonValue)',
      [],
    ),
  );
  return settingsSchema.parse(
    Object.fromEntries(rows.map(({ name, jsonValue }) => [name, JSON.parse(jsonValue)])),
  );
}

export function saveSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.write(async (sql) => {
    for (const [name, value] of Object.entries(changes)) {
      await sql.runAsync('REPLACE INTO settings VALUES (?, ?)', [name, JSON.stringify(value)]);
    }
  });
}
