// Usage: node disableTransportUploader.js <Pods directory>
// GoogleDataTransport registers its only uploader in `+load`, which the Objective-C runtime calls
// at launch. Once that method is renamed, nothing calls it and stored events expire unsent.
const { chmodSync, existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const UPLOADER_PATH = 'GoogleDataTransport/GoogleDataTransport/GDTCCTLibrary/GDTCCTUploader.m';
const DISABLED_METHOD = '+ (void)loadDisabledByMeetmark {';
/** The `+load` method, in its original or disabled form, up to its closing brace. */
const LOAD_METHOD = /^\+ \(void\)load(?:DisabledByMeetmark)? \{(.*?^\})/ms;
const REGISTRATION = 'registerUploader:';

function disableUploader(filePath) {
  if (!existsSync(filePath)) throw new Error(`${filePath} does not exist.`);

  const source = readFileSync(filePath, 'utf8');
  const methodBody = LOAD_METHOD.exec(source)?.[1];
  if (!methodBody?.includes(REGISTRATION)) {
    throw new Error(`${filePath} has no +load method that calls ${REGISTRATION}`);
  }
  if (source.replace(LOAD_METHOD, '').includes(REGISTRATION)) {
    throw new Error(`${filePath} also calls ${REGISTRATION} outside +load.`);
  }

  // CocoaPods installs source files read-only.
  chmodSync(filePath, 0o644);
  writeFileSync(filePath, source.replace(LOAD_METHOD, `${DISABLED_METHOD}$1`));
}

try {
  disableUploader(join(process.argv[2], UPLOADER_PATH));
} catch (error) {
  console.error(`Cannot disable ML Kit's usage uploads: ${error.message}`);
  console.error(`If GoogleDataTransport has changed, update ${__filename}.`);
  process.exitCode = 1;
}
