import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useAppTheme } from '@/hooks/use-app-theme';

const HALF_CYCLE_MS = 400;
const DOT_DELAYS_MS = [0, 200, 400];

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const { colors } = useAppTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(delayMs, withRepeat(withTiming(1, { duration: HALF_CYCLE_MS }), -1, true)),
    );
  }, [delayMs, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.4 + 0.6 * progress.get(),
    transform: [{ scale: 1 + 0.25 * progress.get() }],
  }));
  return <Animated.View style={[styles.dot, { backgroundColor: colors.primary }, animatedStyle]} />;
}

export function ProgressDots(): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View accessible role="progressbar" aria-label={t('replying')} style={styles.dots}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { height: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
