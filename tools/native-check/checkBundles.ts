import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const MAX_BYTECODE_BYTE_COUNT = 6_500_000;

/** Source maps list modules by their path from the project root, with a leading slash. */
const DEVELOPMENT_MODULE = /^\/(dev|test|e2e|bench|tools)\/|^\/src\/.*\/__tests__\//;
const DEVICE_SERVICES_MODULE = '/src/services/device/index.ts';

function readJson(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Checks the output of `expo export --source-maps` in `directory`. */
export function checkBundles(directory: string): void {
  const { fileMetadata } = readJson(join(directory, 'metadata.json'));

  for (const platform of ['ios', 'android']) {
    const bundlePath = join(directory, fileMetadata[platform].bundle);
    const modules: string[] = readJson(`${bundlePath}.map`).sources;
    const byteCount = statSync(bundlePath).size;
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${modules.length} modules`);

    // Also confirms the path format that DEVELOPMENT_MODULE relies on.
    assert(
      modules.includes(DEVICE_SERVICES_MODULE),
      `The ${platform} source map does not list ${DEVICE_SERVICES_MODULE}.`,
    );
    const developmentModules = modules.filter((path) => DEVELOPMENT_MODULE.test(path));
    assert.deepEqual({ platform, developmentModules }, { platform, developmentModules: [] });

    assert(bundlePath.endsWith('.hbc'), `The ${platform} bundle is not Hermes bytecode.`);
    assert(
      byteCount <= MAX_BYTECODE_BYTE_COUNT,
      `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}.`,
    );
  }
}
