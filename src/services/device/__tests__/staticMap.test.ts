import { once } from 'node:events';
import { createServer } from 'node:http';

import sharp from 'sharp';

import { MAP_IMAGE_SIZE } from '../../places';
import { downloadStaticMap } from '../staticMap';

// expo/fetch is native; Node's implementation of the same standard makes real requests.
jest.mock('expo/fetch', () => ({ fetch: jest.requireActual('node:vm').runInThisContext('fetch') }));

const CENTER = { lat: 35.681236, lon: 139.767125 };

let server;
let settings;
let requestUrls;
let handleRequest;

beforeEach(async () => {
  requestUrls = [];
  server = createServer((request, response) => {
    requestUrls.push(request.url);
    handleRequest(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  settings = { baseUrl: `http://127.0.0.1:${server.address().port}`, accessToken: 'pk.test' };
});

afterEach(async () => {
  server.closeAllConnections();
  await once(server.close(), 'close');
});

function download(center = CENTER, controller = new AbortController()) {
  return downloadStaticMap(settings, center, controller.signal);
}

async function servePng() {
  const create = { ...MAP_IMAGE_SIZE, channels: 3, background: 'beige' } as const;
  const png = await sharp({ create }).png().toBuffer();
  handleRequest = (response) => response.writeHead(200, { 'content-type': 'image/png' }).end(png);
  return png;
}

test('returns the PNG of a 200 response', async () => {
  const png = await servePng();
  expect(Buffer.from(await download())).toEqual(png);
});

test('sends only the coordinates, longitude first, and the token', async () => {
  await servePng();
  await download();
  expect(requestUrls).toEqual([
    '/styles/v1/mapbox/streets-v12/static/pin-l+e5322d(139.767125,35.681236)' +
      '/139.767125,35.681236,16/370x200@2x.png?access_token=pk.test',
  ]);
});

test('writes negative and near-zero coordinates as decimals', async () => {
  await servePng();
  await download({ lat: -22.9, lon: 1e-7 });
  expect(requestUrls[0]).toContain('(0.000000,-22.900000)');
});

test.each([401, 422, 429, 503])('rejects on HTTP %i', async (status) => {
  handleRequest = (response) => response.writeHead(status).end('{"message":"Refused"}');
  await expect(download()).rejects.toThrow(`HTTP ${status}`);
});

test.each(['<html>Sign in to Wi-Fi</html>', ''])('rejects the 200 body "%s"', async (body) => {
  handleRequest = (response) => response.writeHead(200, { 'content-type': 'image/png' }).end(body);
  await expect(download()).rejects.toThrow('not a PNG image');
});

test.each([
  ['before the headers', (_response, abort) => abort()],
  ['inside the body', (response, abort) => response.writeHead(200).write('partial', abort)],
])('aborts a response that stalls %s', async (_phase, stall) => {
  const controller = new AbortController();
  handleRequest = (response) => stall(response, () => controller.abort());
  await expect(download(CENTER, controller)).rejects.toMatchObject({ name: 'AbortError' });
});

test('makes no request without a token', async () => {
  settings.accessToken = '';
  await expect(download()).rejects.toThrow('EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN');
  expect(requestUrls).toEqual([]);
});
