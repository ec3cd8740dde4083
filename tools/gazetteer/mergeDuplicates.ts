import { listNames, type Place } from './records';
import { getNameKey } from './searchNames';
import { SpatialIndex } from './spatialIndex';

const DUPLICATE_RADIUS_KM = { airport: 6, other: 0.7 };

function listNameKeys(place: Place): string[] {
  const townKey = getNameKey(place.town.name);
  const keys = listNames(place).map(getNameKey);
  return [...keys, ...keys.map((key) => key.replace(townKey, ''))].filter(Boolean);
}

/**
 * Keeps the first of each group of nearby records that share a category and a name, and gives it
 * the names of the others as aliases.
 */
export function mergeDuplicates(places: Place[]): Place[] {
  const index = new SpatialIndex<Place>();
  return places.filter((place) => {
    const keys = listNameKeys(place);
    const radiusKm = DUPLICATE_RADIUS_KM[place.category === 'airport' ? 'airport' : 'other'];
    const original = index
      .findWithin(place, radiusKm)
      .filter((other) => other.category === place.category)
      .find((other) => listNameKeys(other).some((key) => keys.includes(key)));
    if (original) original.aliases.push(...listNames(place));
    else index.addPoint(place);
    return !original;
  });
}
