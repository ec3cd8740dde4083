export interface GazetteerSource {
  name: string;
  license: string;
  url: string;
}

/** The third-party data in the gazetteer, for the licences screen. */
export const GAZETTEER_SOURCES: GazetteerSource[] = [
  { name: 'GeoNames', license: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    name: 'Trainline EU stations',
    license: 'ODbL 1.0',
    url: 'https://github.com/trainline-eu/stations',
  },
  {
    name: 'DB InfraGO station data',
    license: 'CC BY 4.0',
    url: 'https://developers.deutschebahn.com/db-api-marketplace/apis/product/stada',
  },
  {
    name: '© OpenStreetMap contributors',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: '駅データ.jp', license: 'ekidata.jp terms of use', url: 'https://ekidata.jp' },
  { name: 'OurAirports', license: 'Public domain', url: 'https://ourairports.com/data/' },
  { name: 'OpenCC', license: 'Apache-2.0', url: 'https://github.com/BYVoid/OpenCC' },
];
