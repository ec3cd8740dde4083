import { File, Paths } from 'expo-file-system';

import { limitLongEdge } from '../../domain/geometry';
import type { IncomingFiles } from '../photos';
import { withTemporaryImage } from './temporaryImage';

/** The camera and the picker write to the cache, and the iOS share extension to the App Group. */
function isTemporaryCopy(file: File): boolean {
  const directories = [Paths.cache, ...Object.values(Paths.appleSharedContainers)];
  return directories.some((directory) => file.uri.startsWith(directory.uri));
}

export const incomingFiles: IncomingFiles = {
  async getByteCount(uri) {
    const file = new File(uri);
    if (!file.exists) throw new Error(`No readable file exists at URI "${uri}".`);
    return file.size;
  },

  readFile: async (uri) => new File(uri).bytes(),

  convertImage: (uri, { maxEdge, format }) =>
    withTemporaryImage(
      uri,
      {
        format,
        transform(context, size) {
          if (Math.max(size.width, size.height) > maxEdge) {
            context.resize(limitLongEdge(size, maxEdge));
          }
        },
      },
      (file) => file.bytes(),
    ),

  async discardFile(uri) {
    try {
      const file = new File(uri);
      if (isTemporaryCopy(file) && file.exists) file.delete();
    } catch (error) {
      console.warn(`Failed to delete the temporary copy at URI "${uri}".`, error);
    }
  },
};
