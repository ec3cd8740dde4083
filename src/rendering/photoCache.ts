import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '../domain/geometry';
import type { FileStore } from '../services/fileStore';
import { resizeImage } from './drawImage';
import { decodeOpaqueImage } from './images';

/** A decoded photo that stays valid until `release` is called. */
export interface PhotoLease {
  image: SkImage;
  /** A repeated call has no effect. */
  release(): void;
}

/** A lease with access to the resized copy that all leases of one photo share. */
export interface ResizablePhotoLease extends PhotoLease {
  /** Creates the copy, unless the photo has one. It is disposed with the photo. */
  prepareCopy(size: Size): void;
  /** Returns the copy if it has exactly `size`. */
  findCopy(size: Size): SkImage | null;
}

export interface PhotoCache {
  /** Decodes the photo at `path`, or shares the decoded copy of another lease. */
  acquirePhoto(path: string): Promise<ResizablePhotoLease>;
}

interface CacheEntry {
  image: Promise<SkImage>;
  copy: SkImage | null;
  leaseCount: number;
}

export function createPhotoCache(files: FileStore): PhotoCache {
  const entries = new Map<string, CacheEntry>();

  async function decodePhoto(path: string): Promise<SkImage> {
    return decodeOpaqueImage(await files.readFile(path));
  }

  return {
    async acquirePhoto(path) {
      const entry = entries.get(path) ?? { image: decodePhoto(path), copy: null, leaseCount: 0 };
      entries.set(path, entry);
      entry.leaseCount += 1;
      const image = await entry.image.catch((error: unknown) => {
        entries.delete(path);
        throw error;
      });
      let isReleased = false;
      return {
        image,
        prepareCopy(size) {
          entry.copy ??= resizeImage(image, size);
        },
        findCopy({ width, height }) {
          return entry.copy?.width() === width && entry.copy.height() === height
            ? entry.copy
            : null;
        },
        release() {
          if (isReleased) return;
          isReleased = true;
          entry.leaseCount -= 1;
          if (entry.leaseCount > 0) return;
          entries.delete(path);
          entry.copy?.dispose();
          image.dispose();
        },
      };
    },
  };
}
