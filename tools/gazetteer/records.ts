import type { Coordinates } from '../../src/domain/coordinates';
import type { PlaceCategory } from '../../src/services/places';

interface NamedPoint extends Coordinates {
  /** The name in the local language. */
  name: string;
  englishName: string | null;
  /** Other names that find the record. They are never displayed. */
  aliases: string[];
  /** From 0 to 100. */
  importance: number;
}

export interface Town extends NamedPoint {
  countryCode: string;
  /** The GeoNames admin1 code. */
  regionCode: string;
  population: number;
  /** True for a section of a larger town. */
  isDistrict: boolean;
}

export interface Place extends NamedPoint {
  source: string;
  category: PlaceCategory;
  town: Town;
}

export function listNames({ name, englishName, aliases }: NamedPoint): string[] {
  return [name, ...(englishName === null ? [] : [englishName]), ...aliases];
}
