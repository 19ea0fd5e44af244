import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useText } from '@/hooks/use-text';

import { AccountSummary } from './AccountSummary';
import { DRAWER_GROUPS } from './drawer-items';

interface DrawerContentProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DrawerContent({ isOpen, onClose }: DrawerContentProps): ReactElement {
  const getText = useText();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden={!isOpen} onAccessibilityEscape={onClose} style={styles.drawer}>
      <ScrollView contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <AccountSummary />
        {DRAWER_GROUPS.map((items, index) => (
          <View key={index} style={[styles.group, { borderTopColor: colors.cardBorder }]}>
            {items.map(({ labelKey, icon, tint, href }) => (
              <Touchable
                key={labelKey}
                label={getText(labelKey)}
                onPress={() => {
                  onClose();
                  router.navigate(href);
                }}
                style={styles.item}
              >
                <Icon name={icon} color={tint} />
                <Text variant="titleMedium" style={styles.label}>
                  {getText(labelKey)}
                </Text>
              </Touchable>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { flex: 1 },
  group: { paddingVertical: spacing.xs, borderTopWidth: 1 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  label: { flex: 1 },
});
