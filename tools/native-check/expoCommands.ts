import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/icons', 'plugins', 'src'];

function runExpo(commandArguments: string[], cwd: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Runs on a copy in `directory`, because prebuild writes `ios/`, `android/` and package.json. */
export function generateNativeProjects(directory: string): void {
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_ROOT, path), join(directory, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(directory, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], directory);
}

export function exportBundles(outputDirectory: string): void {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  runExpo(['export', ...platforms, '--source-maps', '--output-dir', outputDirectory], PROJECT_ROOT);
}
