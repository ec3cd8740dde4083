import type { ComponentType } from 'react';

import type { DeviceLocale } from '../domain/language';
import type { FileStore } from './fileStore';
import type { FontSource } from './fonts';
import type { Camera, IncomingFiles, PhotoLibrary, SharedPhotoListenerProps } from './photos';
import type { Connectivity, DeviceLocation, Maps, PlaceSearch } from './places';
import type { SqlDatabase } from './sqlDatabase';
import type { Vision } from './vision';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Read in the device's time zone. */
  value: Date;
  /** A BCP 47 tag. */
  locale: string;
  uses24HourClock: boolean;
  onChange(value: Date): void;
  /** Called when a picker that is a system dialog closes, after any `onChange`. */
  onClose(): void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

/** Everything that needs a phone. An entry point passes one implementation to `App`. */
export interface Services {
  appVersion: string;
  createId(): string;
  openDatabase(): Promise<SqlDatabase>;
  files: FileStore;
  fonts: FontSource;
  incomingFiles: IncomingFiles;
  photoLibrary: PhotoLibrary;
  camera: Camera;
  /** Renders nothing. Mounted once, when the app is ready to open a card. */
  SharedPhotoListener: ComponentType<SharedPhotoListenerProps>;
  /** Opens the system share sheet with the sandbox JPEG at `path`. */
  shareImage(path: string): Promise<void>;
  vision: Vision;
  placeSearch: PlaceSearch;
  maps: Maps;
  location: DeviceLocation;
  connectivity: Connectivity;
  clipboard: Clipboard;
  /** Shown while mounted: inline on iOS, as a dialog on Android. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  getDeviceLocale(): DeviceLocale;
  openSystemSettings(): Promise<void>;
}
