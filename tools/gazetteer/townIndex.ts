import type { Coordinates } from '../../src/domain/coordinates';
import { listNames, type Town } from './records';
import { getNameKey } from './searchNames';
import { getDistanceKm, SpatialIndex } from './spatialIndex';

const SEARCH_RADII_KM = [20, 150];

/** Estimates the radius of a town's built-up area at 5,000 people per km². */
function estimateRadiusKm({ population }: Town): number {
  return 1 + Math.sqrt(population / 5000 / Math.PI);
}

export class TownIndex {
  private readonly spatialIndex: SpatialIndex<Town>;
  private readonly nameKeys = new Map<Town, Set<string>>();

  constructor(towns: Town[]) {
    this.spatialIndex = new SpatialIndex(towns.filter((town) => !town.isDistrict));
  }

  /** Finds the town that most probably contains `point`: the nearest, relative to its size. */
  findEnclosingTown(point: Coordinates, countryCode?: string): Town | undefined {
    for (const radiusKm of SEARCH_RADII_KM) {
      const [nearest] = this.spatialIndex
        .findWithin(point, radiusKm)
        .filter((town) => countryCode === undefined || town.countryCode === countryCode)
        .map((town) => ({ town, ratio: getDistanceKm(point, town) / estimateRadiusKm(town) }))
        .sort((first, second) => first.ratio - second.ratio);
      if (nearest) return nearest.town;
    }
    return undefined;
  }

  /** Finds the largest town within `radiusKm` of `point` that has one of `names`. */
  findNamedTown(point: Coordinates, names: string[], radiusKm: number): Town | undefined {
    const keys = names.map(getNameKey).filter(Boolean);
    return this.spatialIndex
      .findWithin(point, radiusKm)
      .filter((town) => keys.some((key) => this.getNameKeys(town).has(key)))
      .sort((first, second) => second.population - first.population)[0];
  }

  private getNameKeys(town: Town): Set<string> {
    const keys = this.nameKeys.get(town) ?? new Set(listNames(town).map(getNameKey));
    this.nameKeys.set(town, keys);
    return keys;
  }
}
