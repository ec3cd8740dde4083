import { decodeComponent, type Link } from './links';

/** The unparsed texts in which a link states its target. */
interface LinkTarget {
  position?: string;
  label?: string;
}

interface Provider {
  hostPattern: RegExp;
  readTarget(link: Link): LinkTarget;
  /** Whether positions in mainland China are in GCJ-02, some hundred metres from WGS 84. */
  isShiftedInChina?(link: Link): boolean;
}

function getParameter({ parameters }: Link, ...keys: string[]): string | undefined {
  return keys.map((key) => parameters.get(key)).find((value) => value !== undefined);
}

function joinPair(lat: string | undefined, lon: string | undefined): string | undefined {
  return lat && lon ? `${lat},${lon}` : undefined;
}

function readGoogleRoute(route: string, data: string): LinkTarget {
  const stops = route.replace(/\/(?:@.*|data=.*)?$/, '').split('/');
  const destination = stops.length > 1 ? decodeComponent(stops.pop() ?? '') : '';
  // Each stop opens with !1m, so only a pair after the last !1m belongs to the destination.
  const [, lon, lat] = /!2m2!1d([\d.-]+)!2d([\d.-]+)/.exec(data.split('!1m').pop() ?? '') ?? [];
  return { position: joinPair(lat, lon) ?? destination, label: destination };
}

function readGoogleTarget(link: Link): LinkTarget {
  if (!/^(?:maps\.|comgooglemaps:)/.test(link.host) && !link.path.startsWith('/maps')) return {};
  const data = getParameter(link, 'data') ?? decodeComponent(link.path);
  const route = /\/dir\/(.+)/.exec(link.path)?.[1];
  if (route) return readGoogleRoute(route, data);

  const segment = /\/(?:place|search)\/([^/@][^/]*)/.exec(link.path)?.[1];
  const query =
    getParameter(link, 'destination', 'daddr', 'query', 'q') ??
    (segment && decodeComponent(segment));
  // Earlier pairs are places that the user viewed before the selected one.
  const [, lat, lon] = [...data.matchAll(/!3d([\d.-]+)!4d([\d.-]+)/g)].pop() ?? [];
  const viewport =
    /\/@([\d.-]+,[\d.-]+)/.exec(data)?.[1] ?? getParameter(link, 'll', 'center', 'viewpoint');
  const placeId = getParameter(link, 'cid', 'ftid');
  return {
    position: joinPair(lat, lon) ?? query?.split(' to:').pop() ?? (placeId ? undefined : viewport),
    label: query?.startsWith('data=') ? undefined : query,
  };
}

function readAppleTarget(link: Link): LinkTarget {
  const label = getParameter(link, 'name', 'q');
  const keys = ['daddr', 'destination', 'coordinate', 'll', 'q', 'query', 'address', 'center'];
  // buildPrintedMapsLink uses "Pin" in place of a name.
  return { position: getParameter(link, ...keys), label: label === 'Pin' ? undefined : label };
}

function readOpenStreetMapTarget(link: Link): LinkTarget {
  const marker = joinPair(getParameter(link, 'mlat'), getParameter(link, 'mlon'));
  const query = getParameter(link, 'to', 'route', 'query')?.split(';').pop();
  const [, lat, lon] = getParameter(link, 'map')?.split('/') ?? [];
  const viewport = link.path.length <= 1 ? joinPair(lat, lon) : undefined;
  return { position: marker ?? query ?? viewport };
}

function readGeoTarget(link: Link): LinkTarget {
  // Four numbers are a pair that was written with decimal commas.
  if (/;crs=(?!wgs84)|^(?:[\d-]+,){3}/i.test(link.path)) return {};
  const query = getParameter(link, 'q');
  const [lat, lon] = decodeComponent(link.path).split(/[,;]/);
  // "geo:0,0" is Android's placeholder for a position that is given in the query.
  const isPlaceholder = Number(lat) === 0 && Number(lon) === 0;
  const isQueryPosition = isPlaceholder || /^-?\d+\.\d+, ?-?\d+\.\d/.test(query ?? '');
  return { position: isQueryPosition ? query : joinPair(lat, lon), label: query };
}

function readWazeTarget(link: Link): LinkTarget {
  return { position: getParameter(link, 'to', 'll', 'latlng')?.replace(/^ll\./, '') };
}

function readBingTarget(link: Link): LinkTarget {
  if (!link.path.startsWith('/maps')) return {};
  const point = getParameter(link, 'rtp', 'sp')?.split('~').pop();
  if (point === undefined) {
    return { position: getParameter(link, 'q', 'where1', 'ss', 'cp')?.replace('~', ',') };
  }
  const [, lat, lon, label] = /^(?:point|pos)\.([^_]+)_([^_]+)_?([^_]*)/.exec(point) ?? [];
  return { position: joinPair(lat, lon), label };
}

function readKakaoTarget({ path }: Link): LinkTarget {
  // Only /link/ addresses are in WGS 84; urlX and urlY are in Kakao's own projection.
  const segment = /^\/link\/(?:map|roadview|(?:from\/[^/]+\/)?to)\/([^/]+)/.exec(path)?.[1];
  const fields = decodeComponent(segment ?? '').split(',');
  return { position: fields.slice(-2).join(','), label: fields.slice(0, -2).join(',') };
}

/**
 * The centre of the viewport counts only in a link that names no place, search or route.
 * Baidu, Amap and Tencent are omitted because all their positions are in a shifted datum.
 */
export const PROVIDERS: Provider[] = [
  {
    hostPattern: /(?:^|\.)google\.(?:com?\.)?[a-z]{2,3}$|^comgooglemaps:/,
    readTarget: readGoogleTarget,
    isShiftedInChina: () => true,
  },
  {
    hostPattern: /^maps\.apple(?:\.com)?$|^maps:/,
    readTarget: readAppleTarget,
    // A link with exactly these parameters comes from buildMapsLink, which writes WGS 84.
    isShiftedInChina: ({ parameters }) => [...parameters.keys()].join() !== 'll,q',
  },
  { hostPattern: /(?:^|\.)bing\.com$/, readTarget: readBingTarget, isShiftedInChina: () => true },
  { hostPattern: /(?:^|\.)(?:openstreetmap|osm)\.org$/, readTarget: readOpenStreetMapTarget },
  { hostPattern: /^geo:/, readTarget: readGeoTarget },
  { hostPattern: /(?:^|\.)waze\.com$|^waze:/, readTarget: readWazeTarget },
  { hostPattern: /(?:^|\.)map\.kakao\.com$/, readTarget: readKakaoTarget },
];
