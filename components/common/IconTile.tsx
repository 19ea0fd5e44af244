import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTileColor, radius } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tint: string;
  size?: number;
}

export function IconTile({ icon, tint, size = 44 }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: getTileColor(tint) }]}>
      <Icon name={icon} size={size / 2} color={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
