import type { ComponentType, Ref } from 'react';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows it. */
  request(): Promise<PermissionStatus>;
}

/** Temporary copies that the camera, the picker and other apps supply, addressed by URI. */
export interface IncomingFiles {
  getByteCount(uri: string): Promise<number>;
  readFile(uri: string): Promise<Uint8Array>;
  /** Returns the image upright, without metadata, with a long edge of at most `maxEdge` pixels. */
  convertImage(uri: string, options: ConversionOptions): Promise<Uint8Array>;
  /** Deletes the temporary copy. Never rejects, and never deletes another app's file. */
  discardFile(uri: string): Promise<void>;
}

export interface ConversionOptions {
  maxEdge: number;
  format: 'jpeg' | 'png';
}

export interface PhotoLibrary {
  /** Returns up to `limit` incoming file URIs; none when the user cancels. */
  pickPhotos(limit: number): Promise<string[]>;
  /** Returns, once, the result of a picker that outlived the app's process on Android. */
  getPendingPhotos(): Promise<string[]>;
  /** Requests add-only permission, then adds the sandbox file at `path` to the library. */
  savePhoto(path: string): Promise<'saved' | 'denied'>;
}

export interface ViewfinderHandle {
  /** Returns an incoming file URI. */
  takePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  flashMode: 'off' | 'auto' | 'on';
  onReady(): void;
  onError(): void;
}

export interface Camera {
  permission: Permission;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface SharedPhotoListenerProps {
  /** Called once per share, with an incoming file URI. */
  onPhoto(uri: string): void;
  /** Called once per share that holds no readable image. */
  onError(): void;
}
