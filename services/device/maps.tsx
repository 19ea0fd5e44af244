import Constants from 'expo-constants';
import { canOpenURL, openURL } from 'expo-linking';
import type { ComponentType, ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { Coordinates } from '@/types/api.generated';
import { getMapRegion } from '@/utils/map-region';

export interface StaticMapProps {
  /** At least one. */
  markers: Coordinates[];
  isDark: boolean;
}

export interface MapService {
  /** Fills its parent. Null in an Android build that has no Google Maps key. */
  StaticMap: ComponentType<StaticMapProps> | null;
  /** The scheme of `url` must be among those that app.json passes to `with-maps`. */
  canOpenUrl(url: string): Promise<boolean>;
  openUrl(url: string): Promise<unknown>;
}

function StaticMap({ markers, isDark }: StaticMapProps): ReactElement {
  return (
    <MapView
      liteMode
      region={getMapRegion(markers)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={false}
      toolbarEnabled={false}
      zoomEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      {markers.map((coordinates, index) => (
        <Marker key={index} coordinate={coordinates} />
      ))}
    </MapView>
  );
}

const hasMapProvider =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const deviceMaps: MapService = {
  StaticMap: hasMapProvider ? StaticMap : null,
  canOpenUrl: canOpenURL,
  openUrl: openURL,
};
