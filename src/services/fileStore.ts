/** The app's sandbox files. Every `path` is relative to the document directory. */
export interface FileStore {
  /** Rejects when the file does not exist. */
  readFile(path: string): Promise<Uint8Array>;
  /** Creates parent directories and writes atomically. Rejects with `StorageFullError`. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /** Returns the paths of the files directly inside `directory`; none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns a URI that an `Image` can display. */
  getUri(path: string): string;
}

export class StorageFullError extends Error {
  override name = 'StorageFullError';
}
