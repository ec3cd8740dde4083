import { PhotoSourceSheet } from '../components/photo/PhotoSourceSheet';
import { useRuntime } from '../contexts/RuntimeContext';
import type { PhotoTarget } from '../domain/photoTarget';

/** Returns a function that asks for the photos of `target`. */
export function usePhotoSourceSheet() {
  const { openSheet } = useRuntime().overlays;
  return (target: PhotoTarget) => openSheet(<PhotoSourceSheet target={target} />);
}
