// Checks the generated native projects and the production bundles. Needs no phone SDK.
// Usage: npm run check:native [-- projects | bundles]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkAndroidProject } from './native-check/checkAndroidProject';
import { checkBundles } from './native-check/checkBundles';
import { checkIosProject } from './native-check/checkIosProject';
import { exportBundles, generateNativeProjects } from './native-check/expoCommands';

const CHECKS: Record<string, (directory: string) => Promise<void>> = {
  async projects(directory) {
    generateNativeProjects(directory);
    await checkAndroidProject(join(directory, 'android'));
    checkIosProject(join(directory, 'ios'));
  },
  async bundles(directory) {
    exportBundles(directory);
    checkBundles(directory);
  },
};

async function runChecks(names: string[]): Promise<void> {
  for (const name of names) {
    const check = CHECKS[name];
    if (!check) throw new Error(`Unknown check "${name}"; expected "projects" or "bundles".`);

    const directory = mkdtempSync(join(tmpdir(), 'meetmark-native-'));
    try {
      await check(directory);
      console.log(`Passed: ${name}`);
    } finally {
      rmSync(directory, { recursive: true });
    }
  }
}

const requestedNames = process.argv.slice(2);
void runChecks(requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS));
