import { fromByteArray } from 'base64-js';

import type { FileStore } from '../../src/services/fileStore';

/** A file store on `contents`, a map from path to bytes. */
export function createMemoryFileStore(contents = new Map<string, Uint8Array>()): FileStore {
  const listPaths = (directory: string) =>
    [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));

  return {
    async readFile(path) {
      const bytes = contents.get(path);
      if (!bytes) throw new Error(`No file exists at path "${path}".`);
      return bytes;
    },
    async writeFile(path, bytes) {
      contents.set(path, bytes);
    },
    async deletePath(path) {
      for (const deletedPath of [path, ...listPaths(path)]) contents.delete(deletedPath);
    },
    async listFiles(directory) {
      return listPaths(directory).filter((path) => !path.includes('/', directory.length + 1));
    },
    getUri: (path) =>
      `data:image/jpeg;base64,${fromByteArray(contents.get(path) ?? new Uint8Array())}`,
  };
}
