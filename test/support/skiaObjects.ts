import { Skia } from '@shopify/react-native-skia';

/** Native Skia has no `dispose` method on these types. */
const UNDISPOSABLE_TYPES = ['Canvas', 'MaskFilter', 'ParagraphBuilder'];

/**
 * Records the Skia objects that are created from now on, until `jest.restoreAllMocks()`. Returns a
 * function that lists the type names of those that have not been disposed.
 */
export function trackSkiaObjects(): () => string[] {
  const objects = new Set();
  const instrumentedOwners = new Set([Object.prototype]);

  function instrumentMethods(owner) {
    if (instrumentedOwners.has(owner)) return;
    instrumentedOwners.add(owner);
    for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(owner))) {
      if (typeof value !== 'function' || name === 'constructor') continue;
      jest.spyOn(owner, name).mockImplementation(function (...parameters) {
        const result = value.apply(this, parameters);
        if (result?.ref?.isDeleted && !UNDISPOSABLE_TYPES.includes(result.__typename__)) {
          objects.add(result);
          instrumentMethods(Object.getPrototypeOf(result));
        }
        return result;
      });
    }
  }

  // Typography creates its paragraph builders once, before tracking starts.
  const builder = Skia.ParagraphBuilder.Make({}, Skia.TypefaceFontProvider.Make());
  const factories = Object.values(Skia).filter((member) => typeof member === 'object');
  [Skia, ...[builder, ...factories].map(Object.getPrototypeOf)].forEach(instrumentMethods);

  return () =>
    [...objects].filter((object) => !object.ref.isDeleted()).map((object) => object.__typename__);
}
