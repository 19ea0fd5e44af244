import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/common/Icon';
import type { MapService, StaticMapProps } from '@/services/device/maps';

const STREETS = 'M0 30L360 50M0 105L360 85M70 0L50 140M150 0L160 140M250 0L230 140M320 0L335 140';

/** The same drawn streets for every location. */
function StaticMap({ markers, isDark }: StaticMapProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.markers]}>
      <Svg
        viewBox="0 0 360 140"
        preserveAspectRatio="none"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={360} height={140} fill={isDark ? '#263238' : '#E3ECDD'} />
        <Path d={STREETS} stroke={isDark ? '#455A64' : '#FFFFFF'} strokeWidth={7} />
      </Svg>
      {markers.map((_marker, index) => (
        <Icon key={index} name="map-marker" size={36} color="#EF4444" />
      ))}
    </View>
  );
}

export const previewMaps: MapService = {
  StaticMap,
  canOpenUrl: async () => true,
  openUrl: (url) => Linking.openURL(url),
};

const styles = StyleSheet.create({
  markers: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
