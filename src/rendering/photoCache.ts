import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { FileStore } from '../services/fileStore';

/** A decoded photo that stays valid until `release` is called. */
export interface PhotoLease {
  image: SkImage;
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
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await files.readFile(path)));
    if (!image) throw new Error(`The file at path "${path}" is not an image.`);
    return image;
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
      return {
        image,
        release() {
          entry.leaseCount -= 1;
          if (entry.leaseCount > 0) return;
          entries.delete(path);
          image.dispose();
        },
      };
    },
  };
}
