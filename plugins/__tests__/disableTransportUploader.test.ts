import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const FIXTURE = `@implementation FixtureUploader

+ (void)load {
  if (YES) {
    [registry registerUploader:self target:1];
  }
}

- (void)upload {
}

@end
`;
const DISABLED_FIXTURE = FIXTURE.replace('(void)load {', '(void)loadDisabledByMeetmark {');

let podsDirectory;
let uploaderPath;

beforeEach(() => {
  podsDirectory = mkdtempSync(join(tmpdir(), 'meetmark-pods-'));
  uploaderPath = join(
    podsDirectory,
    'GoogleDataTransport/GoogleDataTransport/GDTCCTLibrary/GDTCCTUploader.m',
  );
  mkdirSync(dirname(uploaderPath), { recursive: true });
});

afterEach(() => rmSync(podsDirectory, { recursive: true }));

function runScript(source?: string) {
  if (source) writeFileSync(uploaderPath, source, { mode: 0o444 });
  const scriptPath = join(__dirname, '../disableTransportUploader.js');
  return spawnSync(process.execPath, [scriptPath, podsDirectory], { encoding: 'utf8' });
}

test('renames +load in a read-only file and changes nothing else', () => {
  expect(runScript(FIXTURE).status).toBe(0);
  expect(readFileSync(uploaderPath, 'utf8')).toBe(DISABLED_FIXTURE);
});

test('accepts a file that an earlier pod install edited', () => {
  expect(runScript(DISABLED_FIXTURE).status).toBe(0);
  expect(readFileSync(uploaderPath, 'utf8')).toBe(DISABLED_FIXTURE);
});

test.each([
  ['the file is missing', undefined, 'does not exist'],
  ['+load is gone', FIXTURE.replace(')load', ')initialize'), 'has no +load method'],
  ['+load no longer registers', FIXTURE.replace('registerUploader', 'add'), 'has no +load method'],
  [
    'another method registers too',
    FIXTURE.replace('upload {', 'upload {\n  [registry registerUploader:self target:2];'),
    'outside +load',
  ],
])('fails with the reason when %s', (_condition, source, expectedMessage) => {
  const { status, stderr } = runScript(source);
  expect(status).toBe(1);
  expect(stderr).toContain(expectedMessage);
});
