import type { PlaceResult, PlaceSearch } from '../../src/services/places';

const STATION = { alternateName: null, category: 'station', isApproximate: false } as const;

const RECORDS: Omit<PlaceResult, 'area'>[] = [
  {
    ...STATION,
    id: 'p1',
    name: 'Central Station',
    address: '1 Station Rd',
    lat: 35.681236,
    lon: 139.767125,
  },
  {
    ...STATION,
    id: 'p2',
    name: 'Harbour Station',
    address: '8 Quay St',
    lat: 35.655381,
    lon: 139.757129,
  },
  {
    ...STATION,
    id: 'p3',
    name: 'Springfield',
    address: 'Illinois, United States',
    lat: 39.80172,
    lon: -89.64371,
    category: 'town',
    isApproximate: true,
  },
];

/** Fixed records, for tests. The dev entry searches the real gazetteer. */
export const fakePlaceSearch: PlaceSearch = {
  search: async (query) =>
    RECORDS.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase())).map(
      (record) => ({ ...record, area: record.address }),
    ),
};
