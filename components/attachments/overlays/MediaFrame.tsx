import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/common/IconButton';
import { mediaColors, spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';

interface MediaFrameProps {
  title: string;
  actions: ReactNode;
  backgroundColor: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen layer that is dark in both themes, with a top bar. */
export function MediaFrame({
  title,
  actions,
  backgroundColor,
  onClose,
  children,
}: MediaFrameProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useBackHandler(true, onClose);

  return (
    <Animated.View
      entering={FadeIn.duration(200)}
      role="dialog"
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={() => onClose()}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton
          icon="close"
          label={t('actions.close')}
          color={mediaColors.foreground}
          onPress={onClose}
        />
        <Text role="heading" variant="titleSmall" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, color: mediaColors.foreground },
});
