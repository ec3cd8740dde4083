import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

/** Covers negative coordinates too, which the recorder's default bounds cull. */
const RECORDING_BOUNDS = { x: -1e5, y: -1e5, width: 2e5, height: 2e5 };

/** Unlike Skia's `createPicture`, this disposes the recorder, as a per-frame caller must. */
export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(RECORDING_BOUNDS));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
