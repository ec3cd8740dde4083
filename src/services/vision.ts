import type { Rect } from '../domain/geometry';
import type { RecognizedLine } from '../domain/recognizedText';

/** A region, in source pixels, of the sandbox photo at `path`. */
export interface PhotoRegion {
  path: string;
  rect: Rect;
}

/** On-device image analysis. */
export interface Vision {
  /** Returns the unpadded face boxes inside `region`, in source pixels. */
  detectFaces(region: PhotoRegion): Promise<Rect[]>;
  /** Returns the lines that every script's model reads inside `region`, with duplicates. */
  recognizeText(region: PhotoRegion): Promise<RecognizedLine[]>;
}
