import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';

import { LANGUAGE_CODES } from '../../src/domain/language';

const APP_TARGET = 'Meetmark';
const EXTENSION_TARGET = 'MeetmarkCard';
const APP_GROUPS_KEY = 'com.apple.security.application-groups';

const EXPECTED_PROMPTS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** expo-dev-client adds this prompt, and its build phase removes it from release builds. */
const DEVELOPMENT_PROMPT = 'NSLocalNetworkUsageDescription';

function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

function readPlist(...pathSegments: string[]) {
  return plist.parse(readText(...pathSegments));
}

function checkInfoPlist(appDirectory: string): void {
  const info = readPlist(appDirectory, 'Info.plist');
  const prompts = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_PROMPT,
  );
  assert.deepEqual(prompts.sort(), EXPECTED_PROMPTS);
  assert.deepEqual(info.CFBundleLocalizations, LANGUAGE_CODES);
  assert.equal(info.UIBackgroundModes, undefined, 'Info.plist declares UIBackgroundModes.');
  assert.equal(info.UIFileSharingEnabled, undefined, 'Info.plist declares UIFileSharingEnabled.');
}

function checkPromptTranslations(appDirectory: string): void {
  for (const code of LANGUAGE_CODES) {
    const strings = readText(appDirectory, 'Supporting', `${code}.lproj`, 'InfoPlist.strings');
    // Expo does not escape the values, so one that contains a quotation mark corrupts the file.
    const keys = [...strings.matchAll(/^(\w+) = "[^"]+";$/gm)].map(([, key]) => key);
    assert.deepEqual({ code, keys: keys.sort() }, { code, keys: EXPECTED_PROMPTS });
  }
}

function checkShareExtension(appDirectory: string, extensionDirectory: string): void {
  const info = readPlist(extensionDirectory, 'ShareExtension-Info.plist');
  assert.deepEqual(
    { ...info.NSExtension.NSExtensionAttributes.NSExtensionActivationRule },
    { NSExtensionActivationSupportsImageWithMaxCount: 1 },
  );

  const appGroups = [info.AppGroupIdentifier];
  assert.deepEqual(
    readPlist(appDirectory, `${APP_TARGET}.entitlements`)[APP_GROUPS_KEY],
    appGroups,
  );
  assert.deepEqual(
    readPlist(extensionDirectory, 'ShareExtension.entitlements')[APP_GROUPS_KEY],
    appGroups,
  );
  assert.match(
    readText(extensionDirectory, 'ShareViewController.swift'),
    /\/\/ Meetmark:/,
    'The expo-share-intent patch is not applied; run "npx patch-package".',
  );
}

export function checkIosProject(directory: string): void {
  const appDirectory = join(directory, APP_TARGET);
  checkInfoPlist(appDirectory);
  checkPromptTranslations(appDirectory);
  checkShareExtension(appDirectory, join(directory, EXTENSION_TARGET));

  const { NSPrivacyTracking } = readPlist(appDirectory, 'PrivacyInfo.xcprivacy');
  assert.equal(NSPrivacyTracking, false, 'NSPrivacyTracking is not false.');
  assert.match(
    readText(directory, 'Podfile'),
    /post_install do[^]*disableTransportUploader\.js/,
    "The Podfile's post_install hook does not run disableTransportUploader.js.",
  );
}
