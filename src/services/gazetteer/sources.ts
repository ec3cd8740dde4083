export interface GazetteerSource {
  name: string;
  licence: string;
  url: string;
}

/** The third-party data in the gazetteer, for the licences screen. */
export const GAZETTEER_SOURCES: GazetteerSource[] = [
  { name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  {
    name: 'Trainline EU stations',
    licence: 'ODbL 1.0',
    url: 'https://github.com/trainline-eu/stations',
  },
  {
    name: 'DB InfraGO station data',
    licence: 'CC BY 4.0',
    url: 'https://developers.deutschebahn.com/db-api-marketplace/apis/product/stada',
  },
  {
    name: '© OpenStreetMap contributors',
    licence: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: '駅データ.jp', licence: 'ekidata.jp terms of use', url: 'https://ekidata.jp' },
  { name: 'OurAirports', licence: 'Public domain', url: 'https://ourairports.com/data/' },
  { name: 'OpenCC', licence: 'Apache-2.0', url: 'https://github.com/BYVoid/OpenCC' },
];
