import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../photos';
import { getSandboxFile } from './fileStore';
import { incomingFiles } from './incomingFiles';

function getUris({ assets }: ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

export const photoLibrary: PhotoLibrary = {
  async pickPhotos(limit) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      // Quality 1 copies the file; any other value decodes it before its size can be checked.
      quality: 1,
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: limit > 1,
    });
    const uris = getUris(result);
    // The document picker of older Android versions ignores `selectionLimit`.
    await Promise.all(uris.slice(limit).map(incomingFiles.discardFile));
    return uris.slice(0, limit);
  },

  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    if (!result) return [];
    if ('code' in result) throw new Error(`The picker failed (${result.code}): ${result.message}`);
    return getUris(result);
  },

  async savePhoto(path) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) return 'denied';
    await Asset.create(getSandboxFile(path).uri);
    return 'saved';
  },
};
