import { Paths } from 'expo-file-system';

/** Writes begin to fail while the file system still reports a few free megabytes. */
const RESERVED_BYTE_COUNT = 16 * 1024 * 1024;

/** expo-file-system has no error type for a full disk, and iOS localises its messages. */
export function isDiskFull(error: unknown, byteCount = 0): boolean {
  return (
    /ENOSPC|No space left/.test(String(error)) ||
    Paths.availableDiskSpace < byteCount + RESERVED_BYTE_COUNT
  );
}
