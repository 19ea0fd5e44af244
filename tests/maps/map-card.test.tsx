import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { press, TestApp } from '@/tests/support/test-app';
import type { Coordinates } from '@/types/api.generated';

const COORDINATES = { latitude: 37.7955, longitude: -122.3937 };

async function openMapCard(coordinates: Coordinates | null, app = new TestApp()) {
  const destination = { label: 'Ferry Building', address: '1 Embarcadero', coordinates };
  app.server.addMessage(app.server.guide.id, {
    cards: [{ kind: 'map', destination, route: null }],
  });
  await app.open(`/agents/${app.server.guide.id}`);
  await screen.findByText('Ferry Building');
  return app.services;
}

test('the sheet lists only installed apps and opens the chosen one', async () => {
  const { maps } = await openMapCard(COORDINATES);
  maps.installedSchemes = ['waze', Platform.OS === 'ios' ? 'comgooglemaps' : 'google.streetview'];

  await press(/Ferry Building/);
  expect(screen.getByText('Google Maps')).toBeOnTheScreen();
  expect(screen.queryByText(/Apple|Yandex|Organic|Another/)).toBeNull();
  await press('Waze');

  expect(maps.openUrl).toHaveBeenCalledWith('waze://?ll=37.7955%2C-122.3937');
});

test('the geo: URI can be copied with no map app installed', async () => {
  const { clipboard } = await openMapCard(COORDINATES);

  await press(/Ferry Building/);
  await press('Copy geo: link');

  expect(clipboard.copyText).toHaveBeenCalledWith('geo:37.7955,-122.3937?q=Ferry%20Building');
});

test('an app that fails to open is reported', async () => {
  const { maps } = await openMapCard(null);
  maps.installedSchemes = ['geo'];
  maps.openUrl.mockRejectedValue(new Error('No activity found'));

  await press(/Ferry Building/);
  await press('Another map app');

  expect(await screen.findByText(/That map app didn’t open/)).toBeOnTheScreen();
});

test('a map is drawn at known coordinates', async () => {
  const { maps } = await openMapCard(COORDINATES);

  expect(maps.renderMap).toHaveBeenCalledWith({ markers: [COORDINATES], isDark: false });
});

test('no map is drawn without coordinates', async () => {
  const { maps } = await openMapCard(null);

  expect(maps.renderMap).not.toHaveBeenCalled();
});

test('a build with no map view still shows the button', async () => {
  const app = new TestApp();
  app.services.maps.StaticMap = null;

  await openMapCard(COORDINATES, app);

  expect(screen.getByRole('button', { name: /Ferry Building/ })).toBeOnTheScreen();
});
