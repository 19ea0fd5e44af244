import type { MapCard, MapPlace } from '@/types/api.generated';
import { listMapApps } from '@/utils/map-links';
import { getMapRegion } from '@/utils/map-region';

const CAFE: MapPlace = {
  label: 'Tom & Jo',
  address: null,
  coordinates: { latitude: 51.5, longitude: -0.12 },
};
const HOME: MapPlace = {
  label: 'Home',
  address: null,
  coordinates: { latitude: 51.4, longitude: 0.0000001 },
};
const DENTIST: MapPlace = { label: 'Dentist', address: '1 High St #2', coordinates: null };

const CARDS = {
  pin: { kind: 'map', destination: CAFE, route: null },
  address: { kind: 'map', destination: DENTIST, route: null },
  drive: { kind: 'map', destination: CAFE, route: { origin: null, travelMode: 'driving' } },
  walk: { kind: 'map', destination: CAFE, route: { origin: HOME, travelMode: 'walking' } },
} satisfies Record<string, MapCard>;

test.each([
  ['ios', 'other', 'pin', 'geo:51.5,-0.12?q=Tom%20%26%20Jo'],
  ['ios', 'other', 'address', 'geo:0,0?q=1%20High%20St%20%232'],
  ['ios', 'apple', 'pin', 'maps://?ll=51.5%2C-0.12&q=Tom%20%26%20Jo'],
  ['ios', 'apple', 'address', 'maps://?q=1%20High%20St%20%232'],
  ['ios', 'apple', 'walk', 'maps://?saddr=51.4%2C0&daddr=51.5%2C-0.12&dirflg=w'],
  ['ios', 'google', 'drive', 'comgooglemaps://?daddr=51.5%2C-0.12&directionsmode=driving'],
  ['android', 'google', 'pin', 'https://www.google.com/maps/search/?api=1&query=51.5%2C-0.12'],
  [
    'android',
    'google',
    'walk',
    'https://www.google.com/maps/dir/?api=1&origin=51.4%2C0&destination=51.5%2C-0.12&travelmode=walking',
  ],
  ['android', 'waze', 'drive', 'waze://?ll=51.5%2C-0.12&navigate=yes'],
  ['android', 'waze', 'walk', 'waze://?ll=51.5%2C-0.12'],
  ['android', 'yandex', 'pin', 'yandexmaps://maps.yandex.ru/?pt=-0.12%2C51.5&z=16'],
  ['android', 'yandex', 'drive', 'yandexmaps://maps.yandex.ru/?rtext=~51.5%2C-0.12&rtt=auto'],
  ['android', 'organic', 'address', 'om://search?query=1%20High%20St%20%232'],
  ['android', 'organic', 'drive', 'om://map?v=1&ll=51.5%2C-0.12&n=Tom%20%26%20Jo'],
  [
    'android',
    'organic',
    'walk',
    'om://route?sll=51.4%2C0&saddr=Home&dll=51.5%2C-0.12&daddr=Tom%20%26%20Jo&type=pedestrian',
  ],
] as const)('on %s, the %s link for a %s is %s', (platform, appId, cardName, expectedUrl) => {
  const app = listMapApps(platform).find(({ id }) => id === appId);

  expect(app?.buildUrl(CARDS[cardName])).toBe(expectedUrl);
});

test('a region between distant markers does not exceed the globe', () => {
  const region = getMapRegion([
    { latitude: 70, longitude: -170 },
    { latitude: -70, longitude: 170 },
  ]);

  expect(region).toEqual({ latitude: 0, longitude: 0, latitudeDelta: 180, longitudeDelta: 360 });
});
