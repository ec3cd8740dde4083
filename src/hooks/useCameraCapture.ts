import { useEffect, useRef, useState } from 'react';

import { useRuntime } from '../contexts/RuntimeContext';
import type { PhotoTarget } from '../domain/photoTarget';
import type { ViewfinderHandle, ViewfinderProps } from '../services/photos';
import { useAction } from './useAction';
import { useIsMounted } from './useIsMounted';
import { usePhotoImport } from './usePhotoImport';

type FlashMode = ViewfinderProps['flashMode'];

const NEXT_FLASH_MODE: Record<FlashMode, FlashMode> = { off: 'auto', auto: 'on', on: 'off' };

export function useCameraCapture(target: PhotoTarget) {
  const { incomingFiles } = useRuntime().services;
  const { importUris } = usePhotoImport();
  const isMounted = useIsMounted();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [capturedUri, setCapturedUri] = useState<string | null>(null);

  // The photo stays until it is retaken or the screen closes, so a failed import can be repeated.
  useEffect(() => {
    if (capturedUri) return () => void incomingFiles.discardFile(capturedUri);
  }, [capturedUri, incomingFiles]);

  const takePhoto = useAction(async () => {
    const uri = await viewfinderRef.current?.takePhoto();
    if (!uri) return;
    if (isMounted()) setCapturedUri(uri);
    else await incomingFiles.discardFile(uri);
  });

  const acceptPhoto = useAction(() =>
    importUris(target, capturedUri ? [capturedUri] : [], { keepsFiles: true }),
  );

  const viewfinderProps: ViewfinderProps = {
    ref: viewfinderRef,
    flashMode,
    onReady: () => setStatus('ready'),
    onError: () => setStatus('failed'),
  };

  return {
    status,
    capturedUri,
    viewfinderProps,
    cycleFlashMode: () => setFlashMode(NEXT_FLASH_MODE[flashMode]),
    takePhoto,
    retakePhoto: () => setCapturedUri(null),
    acceptPhoto: acceptPhoto.run,
  };
}
