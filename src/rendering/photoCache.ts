import type { SkImage } from '@shopify/react-native-skia';

import type { FileStore } from '../services/fileStore';
import { decodeOpaqueImage } from './images';

/** A decoded photo that stays valid until `release` is called. */
export interface PhotoLease {
  image: SkImage;
  /** A repeated call has no effect. */
  release(): void;
}

export interface PhotoCache {
  /** Decodes the photo at `path`, or shares the decoded copy of another lease. */
  acquirePhoto(path: string): Promise<PhotoLease>;
}

interface CacheEntry {
  image: Promise<SkImage>;
  leaseCount: number;
}

export function createPhotoCache(files: FileStore): PhotoCache {
  const entries = new Map<string, CacheEntry>();

  async function decodePhoto(path: string): Promise<SkImage> {
    return decodeOpaqueImage(await files.readFile(path));
  }

  return {
    async acquirePhoto(path) {
      const entry = entries.get(path) ?? { image: decodePhoto(path), leaseCount: 0 };
      entries.set(path, entry);
      entry.leaseCount += 1;
      const image = await entry.image.catch((error: unknown) => {
        entries.delete(path);
        throw error;
      });
      let isReleased = false;
      return {
        image,
        release() {
          if (isReleased) return;
          isReleased = true;
          entry.leaseCount -= 1;
          if (entry.leaseCount > 0) return;
          entries.delete(path);
          image.dispose();
        },
      };
    },
  };
}
