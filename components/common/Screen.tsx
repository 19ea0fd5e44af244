import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { navigateBack } from '@/utils/navigation';

import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './IconButton';

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  emoji?: string;
  /** Replaces the Back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Turn off on a screen that places `ConnectionBanner` itself. */
  showsConnectionBanner?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe area, header and connection banner. */
export function Screen({
  title,
  emoji,
  leading,
  actions,
  showsConnectionBanner = true,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {title !== undefined && (
        <View style={styles.header}>
          {leading ?? (
            <IconButton icon="arrow-left" label={t('actions.back')} onPress={navigateBack} />
          )}
          {emoji !== undefined && (
            <Text aria-hidden allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          )}
          <Text
            role="heading"
            variant="titleMedium"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </View>
      )}
      {showsConnectionBanner && <ConnectionBanner />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  emoji: { fontSize: 20, marginRight: spacing.xs },
  title: { flex: 1, fontSize: 18, fontWeight: '600' },
});
