import { getDistance } from 'geolib';

import type { Coordinates } from '../../src/domain/coordinates';

const CELL_DEGREES = 0.25;
const KM_PER_DEGREE = 111;

export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to) / 1000;
}

function getCell(degrees: number): number {
  return Math.floor(degrees / CELL_DEGREES);
}

/** A grid of points for radius queries. It does not wrap at the date line. */
export class SpatialIndex<Point extends Coordinates> {
  private readonly cells = new Map<string, Point[]>();

  constructor(points: Point[] = []) {
    points.forEach((point) => this.addPoint(point));
  }

  addPoint(point: Point): void {
    const key = `${getCell(point.lat)},${getCell(point.lon)}`;
    const cell = this.cells.get(key) ?? [];
    cell.push(point);
    this.cells.set(key, cell);
  }

  findWithin(center: Coordinates, radiusKm: number): Point[] {
    const latRadius = radiusKm / KM_PER_DEGREE;
    const lonRadius = latRadius / Math.cos((center.lat * Math.PI) / 180);
    const points: Point[] = [];
    for (let row = getCell(center.lat - latRadius); row <= getCell(center.lat + latRadius); row++) {
      const lastColumn = getCell(center.lon + lonRadius);
      for (let column = getCell(center.lon - lonRadius); column <= lastColumn; column++) {
        points.push(...(this.cells.get(`${row},${column}`) ?? []));
      }
    }
    return points.filter(
      (point) =>
        Math.abs(point.lat - center.lat) <= latRadius && getDistanceKm(center, point) <= radiusKm,
    );
  }
}
