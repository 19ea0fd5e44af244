import type { Coordinates, MapCard, MapPlace, MapRoute } from '@/types/api.generated';

export interface MapApp {
  id: 'apple' | 'google' | 'waze' | 'yandex' | 'organic' | 'other';
  /** The app is installed if the system can open this URL. */
  probeUrl: string;
  /** Where the app's links cannot express the route, the URL shows the destination. */
  buildUrl: (card: MapCard) => string;
}

type ModeNames = Partial<Record<MapRoute['travelMode'], string>>;

const APPLE_MODES: ModeNames = { driving: 'd', walking: 'w', transit: 'r' };
const YANDEX_MODES: ModeNames = { driving: 'auto', walking: 'pd', transit: 'mt', bicycling: 'bc' };
const ORGANIC_MODES: ModeNames = {
  driving: 'vehicle',
  walking: 'pedestrian',
  transit: 'transit',
  bicycling: 'bicycle',
};

// `URLSearchParams` writes a space as "+", which apps with their own schemes keep as a plus sign.
function addQuery(baseUrl: string, parameters: Record<string, string | null | undefined>): string {
  const pairs = Object.entries(parameters).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return `${baseUrl}?${pairs.join('&')}`;
}

/** Rounding also keeps a value near zero out of exponent notation. */
function joinDegrees(...degrees: number[]): string {
  return degrees.map((value) => Number(value.toFixed(6))).join(',');
}

export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return joinDegrees(latitude, longitude);
}

function getSearchText({ label, address }: MapPlace): string {
  return address ?? label;
}

function getLocation(place: MapPlace): string {
  return place.coordinates ? formatCoordinates(place.coordinates) : getSearchText(place);
}

function getOrigin({ origin }: MapRoute): string {
  return origin ? getLocation(origin) : '';
}

export function buildGeoUri({ destination }: MapCard): string {
  const { coordinates, label } = destination;
  if (!coordinates) return addQuery('geo:0,0', { q: getSearchText(destination) });
  return addQuery(`geo:${formatCoordinates(coordinates)}`, { q: label });
}

function buildAppleUrl({ destination, route }: MapCard): string {
  if (route) {
    return addQuery('maps://', {
      saddr: getOrigin(route),
      daddr: getLocation(destination),
      dirflg: APPLE_MODES[route.travelMode],
    });
  }
  if (!destination.coordinates) return addQuery('maps://', { q: getSearchText(destination) });
  return addQuery('maps://', { ll: getLocation(destination), q: destination.label });
}

function buildGoogleIosUrl({ destination, route }: MapCard): string {
  if (!route) return addQuery('comgooglemaps://', { q: getLocation(destination) });
  return addQuery('comgooglemaps://', {
    saddr: getOrigin(route),
    daddr: getLocation(destination),
    directionsmode: route.travelMode,
  });
}

function buildGoogleAndroidUrl({ destination, route }: MapCard): string {
  const location = getLocation(destination);
  if (!route) return addQuery('https://www.google.com/maps/search/', { api: '1', query: location });
  return addQuery('https://www.google.com/maps/dir/', {
    api: '1',
    origin: getOrigin(route),
    destination: location,
    travelmode: route.travelMode,
  });
}

function buildWazeUrl({ destination, route }: MapCard): string {
  // Waze only drives, and only from the current location.
  const canNavigate = route?.travelMode === 'driving' && !route.origin;
  return addQuery('waze://', {
    [destination.coordinates ? 'll' : 'q']: getLocation(destination),
    navigate: canNavigate ? 'yes' : null,
  });
}

function buildYandexUrl({ destination, route }: MapCard): string {
  const baseUrl = 'yandexmaps://maps.yandex.ru/';
  const { coordinates } = destination;
  if (!coordinates) return addQuery(baseUrl, { text: getSearchText(destination) });
  if (route && (!route.origin || route.origin.coordinates)) {
    return addQuery(baseUrl, {
      rtext: `${getOrigin(route)}~${getLocation(destination)}`,
      rtt: YANDEX_MODES[route.travelMode],
    });
  }
  // Unlike `rtext`, `pt` takes the longitude first.
  return addQuery(baseUrl, {
    pt: joinDegrees(coordinates.longitude, coordinates.latitude),
    z: '16',
  });
}

function buildOrganicUrl({ destination, route }: MapCard): string {
  const location = getLocation(destination);
  if (!destination.coordinates) return addQuery('om://search', { query: location });
  if (!route?.origin?.coordinates)
    return addQuery('om://map', { v: '1', ll: location, n: destination.label });
  // The app requires all five parameters, in this order.
  return addQuery('om://route', {
    sll: getOrigin(route),
    saddr: route.origin.label,
    dll: location,
    daddr: destination.label,
    type: ORGANIC_MODES[route.travelMode],
  });
}

const IOS_APPS: MapApp[] = [
  { id: 'apple', probeUrl: 'maps://', buildUrl: buildAppleUrl },
  { id: 'google', probeUrl: 'comgooglemaps://', buildUrl: buildGoogleIosUrl },
];
const ANDROID_APPS: MapApp[] = [
  // Other navigation apps also register `google.navigation:`, so it cannot identify this one.
  { id: 'google', probeUrl: 'google.streetview:cbll=0,0', buildUrl: buildGoogleAndroidUrl },
];
const CROSS_PLATFORM_APPS: MapApp[] = [
  { id: 'waze', probeUrl: 'waze://', buildUrl: buildWazeUrl },
  { id: 'yandex', probeUrl: 'yandexmaps://maps.yandex.ru/', buildUrl: buildYandexUrl },
  { id: 'organic', probeUrl: 'om://map', buildUrl: buildOrganicUrl },
  { id: 'other', probeUrl: 'geo:0,0', buildUrl: buildGeoUri },
];

export function listMapApps(platform: string): MapApp[] {
  return [...(platform === 'ios' ? IOS_APPS : ANDROID_APPS), ...CROSS_PLATFORM_APPS];
}
