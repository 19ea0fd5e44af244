import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

/** `progress` is from 0 to 1. */
export function TransferProgress({ progress }: { progress: number }): ReactElement {
  const { colors } = useAppTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    flexDirection: 'row',
    marginTop: 2,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
