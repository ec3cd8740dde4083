import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';

import type { SharedPhotoListenerProps } from '../photos';

/**
 * The URI is an encoded `file://` App Group URI on iOS and, through patches/, the sender's
 * `content://` URI on Android. The declared MIME type is ignored: the import checks the bytes.
 */
export function SharedPhotoListener({ onPhoto, onError }: SharedPhotoListenerProps) {
  const { hasShareIntent, shareIntent, error, resetShareIntent } = useShareIntent({
    resetOnBackground: false,
  });
  const lastUri = useRef<string | null>(null);

  const deliverShare = useEffectEvent(() => {
    const uri = shareIntent.files?.[0]?.path;
    resetShareIntent();
    if (!uri) return onError();

    // iOS reports one share for both the URL event and the return to the foreground. Its URIs are
    // unique per share, whereas Android repeats a URI when the user shares that photo again.
    if (Platform.OS === 'ios' && uri === lastUri.current) return;
    lastUri.current = uri;
    onPhoto(uri);
  });

  useEffect(() => {
    if (hasShareIntent || error) deliverShare();
  }, [hasShareIntent, shareIntent, error]);

  return null;
}
