import { openNodeDatabase } from '../../../test/support/nodeDatabase';
import { prepareDatabase } from '../database';
import { loadSettings, saveSettings } from '../settingsRepository';

const DEFAULT_SETTINGS = {
  languageOverride: null,
  defaultColor: '#E5322D',
  hasSeenGestureHint: false,
  hasSeenFaceHint: false,
  pendingPhotoTarget: null,
};

test('a saved setting replaces only its own default', async () => {
  const database = await prepareDatabase(openNodeDatabase());

  await saveSettings(database, { languageOverride: 'de' });
  await saveSettings(database, { languageOverride: 'ko' });

  expect(await loadSettings(database)).toEqual({ ...DEFAULT_SETTINGS, languageOverride: 'ko' });
});

test('invalid and unknown settings are ignored', async () => {
  const sql = openNodeDatabase();
  const database = await prepareDatabase(sql);

  await sql.execAsync(`INSERT INTO settings VALUES
    ('languageOverride', '"tlh"'), ('defaultColor', '{'), ('unknown', '1')`);

  expect(await loadSettings(database)).toEqual(DEFAULT_SETTINGS);
});
