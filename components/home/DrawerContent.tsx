import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useText } from '@/hooks/use-text';

import { AccountSummary } from './AccountSummary';
import { DRAWER_ITEMS } from './drawer-items';

interface DrawerContentProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DrawerContent({ isOpen, onClose }: DrawerContentProps): ReactElement {
  const getText = useText();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      aria-hidden={!isOpen}
      contentContainerStyle={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <AccountSummary />
      {DRAWER_ITEMS.map(({ labelKey, icon, tint, href }) => (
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: 14,
  },
  label: { flex: 1 },
});
