import { createStore } from 'zustand';

/** The conditions that the dev control and the tests switch on, with their labels. */
export const CONDITIONS = {
  offline: 'Airplane mode',
  storageFull: 'Storage full',
  readsStall: 'Reading cards and files stalls',
  readsFail: 'Reading cards and files fails',
  cameraDenied: 'Camera denied',
  cameraFails: 'Camera fails',
  photosDenied: 'Saving to Photos denied',
  locationDenied: 'Location denied',
  locationFails: 'No location fix',
  visionFails: 'Face and text detection fail',
  searchFails: 'Search fails',
  mapFails: 'Map and map image fail',
  stalled: 'Import, detection, search, location and map image stall',
} as const;

export type Condition = keyof typeof CONDITIONS;

interface FakeDeviceState {
  conditions: Condition[];
  localeTag: string;
  /** Set while the photo picker is open. */
  picker: { limit: number; finish(files: Uint8Array[]): void } | null;
  /** Incoming file URIs that the app has yet to receive. */
  pendingShares: string[];
  sharedPaths: string[];
  savedPaths: string[];
  settingsOpenCount: number;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** The state of the simulated phone, which the fakes read and the dev control and tests drive. */
export function createFakeDevice(localeTag: string) {
  const store = createStore<FakeDeviceState>(() => ({
    conditions: [],
    localeTag,
    picker: null,
    pendingShares: [],
    sharedPaths: [],
    savedPaths: [],
    settingsOpenCount: 0,
  }));
  const incomingFiles = new Map<string, Uint8Array>();
  let incomingFileCount = 0;

  const hasCondition = (condition: Condition) => store.getState().conditions.includes(condition);

  function addIncomingFile(bytes: Uint8Array, baseUri = 'incoming://photo') {
    incomingFileCount += 1;
    const uri = `${baseUri}#${incomingFileCount}`;
    incomingFiles.set(uri, bytes);
    return uri;
  }

  return {
    store,
    incomingFiles,
    addIncomingFile,
    hasCondition,
    setCondition(condition: Condition, isOn: boolean) {
      const others = store.getState().conditions.filter((current) => current !== condition);
      store.setState({ conditions: isOn ? [...others, condition] : others });
    },
    /** Waits while `stall` is switched on, then rejects if `failure` is switched on. */
    async simulateOperation(failure?: Condition, stall: Condition = 'stalled') {
      while (hasCondition(stall)) {
        await new Promise<void>((resolve) => {
          const unsubscribe = store.subscribe(() => resolve(unsubscribe()));
        });
      }
      if (failure && hasCondition(failure)) throw new Error(`Condition "${failure}" is on.`);
    },
    /** Shares `bytes` from another app. */
    sharePhotoIn(bytes: Uint8Array) {
      store.setState({
        pendingShares: [...store.getState().pendingShares, addIncomingFile(bytes)],
      });
    },
  };
}
