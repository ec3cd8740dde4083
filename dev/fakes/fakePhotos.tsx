import { FilterMode, ImageFormat, MipmapMode, Skia } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image } from 'react-native';
import { useStore } from 'zustand';

import { limitLongEdge } from '../../src/domain/geometry';
import { createSurface, decodeImage } from '../../src/rendering/images';
import type { Services } from '../../src/services';
import type {
  ConversionOptions,
  Permission,
  SharedPhotoListenerProps,
  ViewfinderProps,
} from '../../src/services/photos';
import type { Condition, FakeDevice } from './fakeDevice';

/** Like a phone's permission, it stays undetermined until it is first requested. */
export function createFakePermission(device: FakeDevice, denial: Condition): Permission {
  let isRequested = false;
  const getAnswer = () => (device.hasCondition(denial) ? 'denied' : 'granted');
  return {
    getStatus: async () => (isRequested ? getAnswer() : 'undetermined'),
    async request() {
      isRequested = true;
      return getAnswer();
    },
  };
}

/** Skia applies the EXIF orientation and drops metadata, as the phone's converter does. No HEIC. */
function convertWithSkia(bytes: Uint8Array, { maxEdge, format }: ConversionOptions): Uint8Array {
  const image = decodeImage(bytes);
  const size = limitLongEdge({ width: image.width(), height: image.height() }, maxEdge);
  const surface = createSurface(size);
  const source = Skia.XYWHRect(0, 0, image.width(), image.height());
  const destination = Skia.XYWHRect(0, 0, size.width, size.height);
  surface
    .getCanvas()
    .drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.None);
  const snapshot = surface.makeImageSnapshot();
  const converted = snapshot.encodeToBytes(
    format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG,
    92,
  );
  [snapshot, surface, image].forEach((object) => object.dispose());
  return converted;
}

type PhotoServices = Pick<
  Services,
  'incomingFiles' | 'photoLibrary' | 'camera' | 'SharedPhotoListener'
>;

export function createFakePhotoServices(
  device: FakeDevice,
  cameraImageUri: string,
  readAsset: (uri: string) => Promise<Uint8Array>,
): PhotoServices {
  const { store } = device;

  async function readFile(uri: string) {
    const bytes = device.incomingFiles.get(uri);
    if (!bytes) throw new Error(`No incoming file has uri "${uri}".`);
    return bytes;
  }

  function Viewfinder({ ref, onReady, onError }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () =>
        device.addIncomingFile(await readAsset(cameraImageUri), cameraImageUri),
    }));
    const reportStart = useEffectEvent(device.hasCondition('cameraFails') ? onError : onReady);
    useEffect(() => reportStart(), []);
    return <Image source={{ uri: cameraImageUri }} style={{ flex: 1 }} />;
  }

  function SharedPhotoListener({ onPhoto }: SharedPhotoListenerProps) {
    const [uri] = useStore(store, (state) => state.pendingShares);
    const deliverPhoto = useEffectEvent(onPhoto);
    useEffect(() => {
      if (!uri) return;
      store.setState(({ pendingShares }) => ({ pendingShares: pendingShares.slice(1) }));
      deliverPhoto(uri);
    }, [uri]);
    return null;
  }

  return {
    SharedPhotoListener,
    camera: { permission: createFakePermission(device, 'cameraDenied'), Viewfinder },
    incomingFiles: {
      readFile,
      getByteCount: async (uri) => (await readFile(uri)).length,
      async convertImage(uri, options) {
        await device.simulateOperation();
        return convertWithSkia(await readFile(uri), options);
      },
      discardFile: async (uri) => void device.incomingFiles.delete(uri),
    },
    photoLibrary: {
      pickPhotos: (limit) =>
        new Promise((resolve) => {
          function finish(files: Uint8Array[]) {
            store.setState({ picker: null });
            resolve(files.slice(0, limit).map((bytes) => device.addIncomingFile(bytes)));
          }
          store.setState({ picker: { limit, finish } });
        }),
      getPendingPhotos: async () => [],
      async savePhoto(path) {
        if (device.hasCondition('photosDenied')) return 'denied';
        store.setState(({ savedPaths }) => ({ savedPaths: [...savedPaths, path] }));
        return 'saved';
      },
    },
  };
}
