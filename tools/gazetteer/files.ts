import { readFileSync } from 'node:fs';
import path from 'node:path';

export const DATA_DIRECTORY = path.join(__dirname, 'data');

export function resolvePackageFile(relativePath: string): string {
  return path.join(__dirname, 'node_modules', relativePath);
}

/** Reads the lines of a file, without empty lines and `#` comments. */
export function readLines(filePath: string): string[] {
  return readFileSync(filePath, 'utf8')
    .split(/\r?\n/)
    .filter((line) => line !== '' && !line.startsWith('#'));
}

export function readTsv(filePath: string): string[][] {
  return readLines(filePath).map((line) => line.split('\t'));
}

export function splitList(text: string | undefined, separator = '|'): string[] {
  return text ? text.split(separator).map((item) => item.trim()) : [];
}
