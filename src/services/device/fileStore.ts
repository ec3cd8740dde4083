import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { StorageFullError, type FileStore } from '../fileStore';
import { isDiskFull } from './isDiskFull';

export function getSandboxFile(path: string): File {
  return new File(Paths.document, path);
}

async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
  const destination = getSandboxFile(path);
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.tmp`);
  try {
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    temporaryFile.write(bytes);
    // Android makes a single write() call, which stops early without an error when the disk fills.
    if (temporaryFile.size !== bytes.length) {
      throw new Error(`ENOSPC: wrote ${temporaryFile.size} of ${bytes.length} bytes.`);
    }
    await temporaryFile.move(destination, { overwrite: true });
  } catch (error) {
    const isStorageFull = isDiskFull(error, bytes.length);
    if (temporaryFile.exists) temporaryFile.delete();
    if (!isStorageFull) throw error;
    throw new StorageFullError(`No space for ${bytes.length} bytes at path "${path}".`, {
      cause: error,
    });
  }
}

export const fileStore: FileStore = {
  readFile: async (path) => getSandboxFile(path).bytes(),
  writeFile,
  async deletePath(path) {
    const directory = new Directory(Paths.document, path);
    const entry = directory.exists ? directory : getSandboxFile(path);
    if (entry.exists) entry.delete();
  },
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },
  getUri: (path) => getSandboxFile(path).uri,
};
