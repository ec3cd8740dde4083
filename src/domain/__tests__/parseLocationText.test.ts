import * as fc from 'fast-check';

import { formatCoordinates, normalizeCoordinates } from '../coordinates';
import { buildMapsLink, buildPrintedMapsLink } from '../mapsLink';
import { parseLocationText } from '../parseLocationText';

const SHINJUKU = { lat: 35.689607, lon: 139.700571 };
const EIFFEL_TOWER = { lat: 48.858222, lon: 2.2945 };
const RIO = { lat: -22.9519, lon: -43.2105 };
const PAIR = '35.689607,139.700571';
const GOOGLE = 'https://www.google.com/maps';
const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 500 };

function createSuccess(position, name = null) {
  return { ok: true, ...position, name };
}

describe('typed coordinates', () => {
  test.each([
    '35.689607, 139.700571',
    '35.689607,139.700571',
    '35.689607 139.700571',
    '35,689607, 139,700571',
    '35,689607,139,700571',
    '35,689607; 139,700571',
    '３５．６８９６０７，１３９．７００５７１',
    '35。689607、139。700571',
    '(35.689607, 139.700571)',
    '["35.689607", "139.700571"]',
    '+35.689607\t+139.700571\r\n',
    '35.689607\r\n\r\n139.700571',
    '\uFEFF\u202A35.689607,\u00A0139.700571\u200E',
    '35.68960712345, 139.70057089',
    '35.689607°, 139.700571°',
    '35.689607° N, 139.700571° E',
    '35.689607N139.700571E',
    'N35.689607 E139.700571',
    '139.700571 East, 35.689607 North',
    '北緯35.689607度 東経139.700571度',
    '东经139.700571，北纬35.689607',
    '북위 35.689607, 동경 139.700571',
    'Latitude: 35.689607\nLongitude: 139.700571',
    'lng=139.700571, lat=35.689607',
    '{"lng": 139.700571, "lat": 35.689607}',
    'Lat: 35.689607 N, Long: 139.700571 E',
    'Lat/Long: 35.689607, 139.700571',
    '経度：139.700571 緯度：35.689607',
    'Breite 35,689607 Länge 139,700571',
    "It's 35.689607, 139.700571.",
    'Exit 3, 35.689607, 139.700571 on 10.01.2027',
    'Exit 3 35.689607N 139.700571E',
    'Shinjuku - 35.689607, 139.700571',
    'センター35.689607, 139.700571です',
  ])('reads decimal degrees in %j', (text) => {
    expect(parseLocationText(text)).toEqual(createSuccess(SHINJUKU));
  });

  test.each([
    `48°51'29.6"N 2°17'40.2"E`,
    '48° 51′ 29.6″ N, 2° 17′ 40.2″ E',
    '48º51’29,6”N 2º17’40,2”L',
    "48°51'29.6''N 2°17'40.2''E",
    `N 48°51'29.6" E 002°17'40.2"`,
    `2°17'40.2"E 48°51'29.6"N`,
    `48°51'29.6", 2°17'40.2"`,
    `48 deg 51' 29.60" N, 2 deg 17' 40.20" E`,
    '48 51 29.6 N 2 17 40.2 E',
    '48:51:29.6N 2:17:40.2E',
    'N 48° 51.49333 E 002° 17.670',
    'N48 51.49333 E2 17.670',
    '北緯48度51分29.6秒 東経2度17分40.2秒',
    '북위 48도 51분 29.6초 동경 2도 17분 40.2초',
  ])('reads minutes and seconds in %j', (text) => {
    expect(parseLocationText(text)).toEqual(createSuccess(EIFFEL_TOWER));
  });

  test.each([
    '-22.9519, -43.2105',
    '−22.9519, –43.2105',
    'ー22.9519、ー43.2105',
    '22.9519 S 43.2105 W',
    '-22.9519 S, -43.2105 W',
    'S 22.9519 W 43.2105',
    '22.9519 (S), 43.2105 (W)',
    'Latitude (S): 22.9519 Longitude (W): 43.2105',
    '22,9519° Sul, 43,2105° Oeste',
    '南緯22.9519 西経43.2105',
    `-22°57'06.84", -43°12'37.8"`,
  ])('reads the southern and western hemispheres in %j', (text) => {
    expect(parseLocationText(text)).toEqual(createSuccess(RIO));
  });

  test.each([
    ['35.7, 139.7', 35.7, 139.7],
    ['35,7 139,7', 35.7, 139.7],
    ['35.7,139', 35.7, 139],
    ['GPS: 35.7, 139.7.', 35.7, 139.7],
    ['📍 35.7, 139.7', 35.7, 139.7],
    ['-90,-180', -90, -180],
    ['0, 0', 0, 0],
    [`-0°30'00", -0°15'00"`, -0.5, -0.25],
  ])('reads the short pair %j', (text, lat, lon) => {
    expect(parseLocationText(text)).toEqual(createSuccess({ lat, lon }));
  });

  test.each([
    '91, 0',
    '90.000001, 10.5',
    '35.6, 181.2',
    '139.700571, 35.689607',
    `91°00'00"N 2°00'00"E`,
    'geo:91,10',
    'https://maps.apple.com/?ll=91,10',
  ])('reports %j as out of range', (text) => {
    expect(parseLocationText(text)).toEqual({ ok: false, reason: 'outOfRange' });
  });

  test.each([
    '',
    'Terminal 2',
    '12 Main St',
    'Exit 3, 4',
    '1-2-3 Shibuya',
    '100 S 200 E',
    'N1 E2',
    '160-0022',
    '12 34',
    'St.Pancras/Euston',
    'from 10.30, 11.45',
    '1,2,3,4',
    'Long 5 Beach',
  ])('finds no coordinates in the query %j', (text) => {
    expect(parseLocationText(text)).toEqual({ ok: false, reason: 'noCoordinates' });
  });

  test.each([
    '35.689607',
    '35,139',
    '35,689,139',
    '40.4168° N, 3.7038° O',
    '40.4168, 3.7038 W',
    '40.4168°, 3.7038° W',
    `40°25'00", 3°42'13"W`,
    'Lat 40.4168, Lon 3.7038 O',
    'Lat 40,4168 Lon 3,7038 O',
    `40° 25' 00,5", 3° 42' 13,5" O`,
    'S 22.9519, 43.2105',
    '22.9519, 43.2105 (S, W)',
    '40.4168 N 3.7038 el parque',
    '经纬度：87.6168,43.8256',
    '-22.9519 N, 43.2105 E',
    '22.9519 N, 43.2105 S',
    '- 22.9519, 43.2105',
    'Rio-22.9519, 43.2105',
    `48°61'00"N 2°17'40"E`,
    'lon, lat: 2.2945, 48.8582',
    'POINT(2.2945 48.8582)',
    '{"type":"Point","coordinates":[2.2945,48.8582]}',
    '12.3456 48.8582 2.2945',
    '48.8582, 2.2945 or 48.8606, 2.3376',
    'geo:48.8582,2.2945 geo:48.8606,2.3376',
  ])('refuses the ambiguous text %j', (text) => {
    expect(parseLocationText(text)).toEqual({ ok: false, reason: 'noCoordinates' });
  });
});

describe('links', () => {
  test.each([
    [`${GOOGLE}/place/East+Exit/@35.1,139.1,17z/data=!8m2!3d35.689607!4d139.700571`, 'East Exit'],
    [`${GOOGLE}/place/%E6%96%B0%E5%AE%BF/data=!3d1.5!4d2.5!3m5!3d35.689607!4d139.700571`, '新宿'],
    [`${GOOGLE}/place/data=%213d35.689607%214d139.700571`, null],
    [`${GOOGLE}/place/${PAIR}/@35.1,139.1,17z`, null],
    [`${GOOGLE}/search/35.689607,+139.700571?entry=tts`, null],
    [`${GOOGLE}/@${PAIR},17z`, null],
    [`${GOOGLE}/search/?api=1&query=35.689607%2C139.700571`, null],
    [`${GOOGLE}/dir/?api=1&origin=35.1,139.1&destination=${PAIR}`, null],
    [`${GOOGLE}/dir/35.1,139.1/${PAIR}/@35.3,139.3,12z`, null],
    [`${GOOGLE}/dir//${PAIR}/`, null],
    [`${GOOGLE}/dir/A/B/data=!1m5!2m2!1d139.1!2d35.1!1m5!2m2!1d139.700571!2d35.689607!3e2`, 'B'],
    [`maps.google.co.jp/?q=loc:${PAIR}+(East+Exit)&ll=35.1,139.1`, 'East Exit'],
    ['https://maps.google.com/?q=35.689607, 139.700571', null],
    [`https://maps.apple.com/?sll=35.1,139.1&amp;ll=${PAIR}&amp;q=Caf%C3%A9`, 'Café'],
    [`https://maps.apple.com/place?coordinate=${PAIR}&name=100%`, '100%'],
    [`https://maps.apple.com/?saddr=35.1,139.1&daddr=${PAIR}`, null],
    [`maps://?q=${PAIR}`, null],
    [`https://maps.apple.com/?q=My Cafe&ll=${PAIR} at noon`, 'My Cafe'],
    [`${GOOGLE}/place/My Cafe/@35.1234,139.1234,17z/data=!3d35.689607!4d139.700571`, 'My Cafe'],
    ['https://www.openstreetmap.org/?mlon=139.700571&mlat=35.689607#map=17/35.1/139.1', null],
    ['https://www.openstreetmap.org/#map=17/35.689607/139.700571&layers=C', null],
    [`https://www.openstreetmap.org/directions?route=35.1,139.1;${PAIR}#map=9/35.3/139.3`, null],
    [`geo:${PAIR}`, null],
    [`GEO:${PAIR},40;crs=wgs84;u=35`, null],
    [`geo:0,0?q=${PAIR}(East%20Exit)`, 'East Exit'],
    [`geo:${PAIR}?q=Shinjuku`, 'Shinjuku'],
    ['https://waze.com/ul?ll=35.689607%2C139.700571&navigate=yes', null],
    [`https://www.waze.com/live-map/directions?from=ll.35.1,139.1&to=ll.${PAIR}`, null],
    ['https://www.bing.com/maps?cp=35.1~139.1&sp=point.35.689607_139.700571_Exit', 'Exit'],
    ['https://www.bing.com/maps?cp=35.689607%7E139.700571&lvl=16', null],
    [`https://map.kakao.com/link/map/신주쿠,${PAIR}`, '신주쿠'],
    [`Meet at 18:30 (https://maps.apple.com/?ll=${PAIR}&q=Exit(2)).`, 'Exit(2)'],
    [`Here: geo:${PAIR}, exit 3`, null],
    [`[map](${GOOGLE}?q=${PAIR})`, null],
    [`場所は${GOOGLE}?q=${PAIR}です。`, null],
    [`35°41'22.6"N 139°42'02.1"E\n${GOOGLE}?q=${PAIR}`, null],
    [`${PAIR} https://maps.app.goo.gl/AbC123`, null],
  ])('reads the marker of %j', (text, name) => {
    expect(parseLocationText(text)).toEqual(createSuccess(SHINJUKU, name));
  });

  test('reads percent-encoded minutes and seconds', () => {
    const link = `${GOOGLE}/place/48%C2%B051'29.6%22N+2%C2%B017'40.2%22E/@48.1,2.1,17z`;
    expect(parseLocationText(link)).toEqual(createSuccess(EIFFEL_TOWER));
  });

  test('cuts a label to the limit of a place name', () => {
    expect(parseLocationText(`geo:${PAIR}?q=${'📍'.repeat(70)}`).name).toBe('📍'.repeat(60));
  });

  test.each([
    'https://maps.app.goo.gl/AbC123',
    'See maps.app.goo.gl/AbC123',
    'https://maps.apple/p/AbC123',
    'naver.me/AbC123',
    'https://osm.org/go/0EEQjE--',
    `https://example.com/${PAIR}`,
    `https://www.google.com/search?q=${PAIR}`,
    `${GOOGLE}/search/coffee/@${PAIR},15z`,
    `${GOOGLE}/place/Tokyo+Tower/@${PAIR},15z`,
    `${GOOGLE}/dir/${PAIR}/Tokyo+Tower/@35.3,139.3,12z`,
    `${GOOGLE}/dir/${PAIR}//@35.3,139.3,12z`,
    `${GOOGLE}/dir/A/B/data=!1m5!2m2!1d139.1!2d35.1!1m0`,
    `https://maps.apple.com/?q=coffee&sll=${PAIR}`,
    'https://www.openstreetmap.org/node/1#map=12/35.6/139.7',
    'https://map.kakao.com/?urlX=506190&urlY=1112080',
    'geo:0,0?q=12+Main+St',
    'geo:48,05,2,29',
    `https://maps.apple.com/?q=My Cafe&sll=${PAIR}`,
    `https://maps.google.com/?cid=1234&ll=${PAIR}`,
  ])('finds no marker in %j', (text) => {
    expect(parseLocationText(text)).toEqual({ ok: false, reason: 'linkWithoutCoordinates' });
  });

  test.each([
    'https://api.map.baidu.com/marker?location=39.915119,116.403963',
    'https://uri.amap.com/marker?position=116.397451,39.909187',
    'geo:39.909187,116.397451;crs=gcj02',
    `${GOOGLE}/place/Bund/data=!3d31.240261!4d121.490577`,
    `${GOOGLE}?q=22.5431,114.0579`,
    'https://maps.apple.com/place?coordinate=39.909187,116.397451',
  ])('refuses the shifted datum of %j', (text) => {
    expect(parseLocationText(text)).toEqual({ ok: false, reason: 'linkWithoutCoordinates' });
  });

  test.each([
    ['Hong Kong', 22.2819, 114.1582],
    ['Macau', 22.1975, 113.5409],
    ['Taipei', 25.0478, 121.517],
    ['Seoul', 37.5547, 126.9707],
    ['Hanoi', 21.0285, 105.8542],
    ['Kathmandu', 27.7172, 85.324],
  ])('reads a Google link in %s, where the datum is not shifted', (_city, lat, lon) => {
    expect(parseLocationText(`${GOOGLE}?q=${lat},${lon}`)).toEqual(createSuccess({ lat, lon }));
  });
});

describe("Meetmark's own text", () => {
  test('reads back the link, printed link and coordinates of any position', () => {
    const createDegrees = (max) => fc.double({ min: -max, max, noNaN: true });
    const createMicrodegrees = (max) => fc.integer({ min: -max * 1e6, max: max * 1e6 });
    const createAxis = (max) =>
      fc.oneof(
        createDegrees(max),
        createMicrodegrees(max).map((n) => n / 1e6),
      );
    const positions = fc.record({ lat: createAxis(90), lon: createAxis(180) });
    const property = fc.property(positions.map(normalizeCoordinates), (position) => {
      for (const text of [
        buildMapsLink(position, ''),
        buildPrintedMapsLink(position),
        formatCoordinates(position),
      ]) {
        expect(parseLocationText(text)).toEqual(createSuccess(position));
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each(['東口 출구 📍', 'A&q=B + 100%', 'Exit (2)'])('reads back the name %j', (name) => {
    expect(parseLocationText(buildMapsLink(SHINJUKU, name))).toEqual(createSuccess(SHINJUKU, name));
  });

  test('reads the place of copied details whose note names another position', () => {
    const details = [
      'Dinner at 18:30',
      'Park at 35.6812, 139.7671 or geo:35.1,139.1',
      formatCoordinates(SHINJUKU),
      buildMapsLink(SHINJUKU, 'East Exit'),
    ].join('\n');
    expect(parseLocationText(details)).toEqual(createSuccess(SHINJUKU, 'East Exit'));
  });
});

describe('arbitrary text', () => {
  const FRAGMENTS = [
    ...'1 35.689607 , . - ° \' " N E lat lon % ( ) / ! ? & = @ a. 度 \uD83D \u0316\u0301'.split(
      ' ',
    ),
    ...[' ', '\n', '1 ', '1,', '1°', '!3d1', '!1m', '/dir/', '/@', 'geo:1,1 ', `${PAIR} `],
  ];
  const PREFIXES = ['', 'geo:0,0?q=', `${GOOGLE}/dir/`, `${GOOGLE}/place/`, 'https://'];

  function expectValidResult(text) {
    const result = parseLocationText(text);
    if (result.ok) {
      expect(Math.abs(result.lat)).toBeLessThanOrEqual(90);
      expect(Math.abs(result.lon)).toBeLessThanOrEqual(180);
    } else {
      expect(['noCoordinates', 'linkWithoutCoordinates', 'outOfRange']).toContain(result.reason);
    }
  }

  test('returns a valid result for random text', () => {
    const unit = fc.oneof(
      fc.constantFrom(...FRAGMENTS, ...PREFIXES),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    const texts = fc.string({ unit, maxLength: 200, size: 'max' });
    fc.assert(fc.property(texts, expectValidResult), PROPERTY_OPTIONS);
  });

  test.each(FRAGMENTS)(
    'returns a valid result within the test timeout for 100 kB of %j',
    (fragment) => {
      const repeatedText = fragment.repeat(100_000 / fragment.length);
      for (const prefix of PREFIXES) expectValidResult(`${prefix}${repeatedText}x`);
    },
  );
});
