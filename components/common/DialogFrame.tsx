import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal, Text } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { getTileColor, radius, shadow, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useBackHandler } from '@/hooks/use-back-handler';

import { Icon, type IconName } from './Icon';

interface DialogFrameProps {
  icon: IconName;
  tint?: string;
  title: string;
  /** The dialog's buttons, which stay visible while the content scrolls. */
  actions: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while mounted. For a plain question, call `useDialog` instead. */
export function DialogFrame({
  icon,
  tint,
  title,
  actions,
  onDismiss,
  children,
}: DialogFrameProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const iconColor = tint ?? colors.primary;
  useBackHandler(true, onDismiss);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(200)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <Pressable
            role="button"
            aria-label={t('actions.close')}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <View
            role="dialog"
            accessibilityViewIsModal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            style={[styles.dialog, { backgroundColor: colors.surface }]}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <View style={[styles.icon, { backgroundColor: getTileColor(iconColor) }]}>
                <Icon name={icon} size={32} color={iconColor} />
              </View>
              <Text role="heading" variant="headlineSmall" style={styles.title}>
                {title}
              </Text>
              {children}
            </ScrollView>
            <View style={styles.actions}>{actions}</View>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '90%',
    maxWidth: 440,
    maxHeight: '85%',
    borderRadius: radius.dialog,
    boxShadow: shadow.dialog,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  icon: {
    width: 72,
    height: 72,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  title: { fontWeight: '700', textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    padding: spacing.xl,
    paddingTop: 0,
  },
});
