import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import appConfig from '../../app.config';
import { dependencies } from '../../package.json';
import { PROJECT_ROOT } from './expoCommands';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function readLibraryManifests(): Promise<AndroidManifest[]> {
  const paths = Object.keys(dependencies).map((name) =>
    join(PROJECT_ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'),
  );
  return Promise.all(paths.filter(existsSync).map(readAndroidManifestAsync));
}

/** Approximates Gradle's manifest merge; it cannot see the manifests of Maven dependencies. */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

function checkPrivacySettings(manifest: AndroidManifest): void {
  const application = getMainApplicationOrThrow(manifest);
  assert.equal(application.$['android:allowBackup'], 'false', 'android:allowBackup is not false.');

  const backendService = application.service?.find(({ $ }) =>
    $['android:name'].endsWith('.TransportBackendDiscovery'),
  );
  assert.deepEqual(backendService?.$, {
    'android:name': 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
    'tools:node': 'remove',
  });
}

function checkShareFilters(manifest: AndroidManifest): void {
  const shareFilters = (getMainActivityOrThrow(manifest)['intent-filter'] ?? [])
    .map((filter) => ({
      action: filter.action?.[0]?.$['android:name'],
      mimeTypes: filter.data?.map(({ $ }) => $['android:mimeType']),
    }))
    .filter(({ action }) => action?.startsWith('android.intent.action.SEND'));
  assert.deepEqual(shareFilters, [
    { action: 'android.intent.action.SEND', mimeTypes: ['image/*'] },
  ]);
}

export async function checkAndroidProject(directory: string): Promise<void> {
  const sourceDirectory = join(directory, 'app/src/main');
  const manifest = await readAndroidManifestAsync(join(sourceDirectory, 'AndroidManifest.xml'));

  const permissions = mergePermissions([manifest, ...(await readLibraryManifests())]);
  assert.deepEqual(permissions, EXPECTED_PERMISSIONS);
  checkPrivacySettings(manifest);
  checkShareFilters(manifest);

  const packagePath = appConfig.android?.package?.split('.') ?? [];
  const activityPath = join(sourceDirectory, 'java', ...packagePath, 'MainActivity.kt');
  assert.match(
    readFileSync(activityPath, 'utf8'),
    /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY[^]*super\.onCreate/,
    'MainActivity.kt has no share replay guard before super.onCreate.',
  );
}
