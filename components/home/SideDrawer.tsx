import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppTheme } from '@/hooks/use-app-theme';
import { useBackHandler } from '@/hooks/use-back-handler';

import { DrawerContent } from './DrawerContent';

const MAX_DRAWER_WIDTH = 320;

interface SideDrawerProps {
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function SideDrawer({ isOpen, onOpen, onClose, children }: SideDrawerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  useBackHandler(isOpen, onClose);

  const content = <DrawerContent isOpen={isOpen} onClose={onClose} />;
  const panelStyle = {
    width: Math.min(width * 0.82, MAX_DRAWER_WIDTH),
    backgroundColor: colors.surface,
  };

  // `Drawer` always slides, whatever the system setting.
  if (isMotionReduced) {
    return (
      <View style={styles.fill}>
        <View style={styles.fill} aria-hidden={isOpen}>
          {children}
        </View>
        {isOpen && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <View style={panelStyle}>{content}</View>
            <Pressable
              role="button"
              aria-label={t('closeMenu')}
              onPress={onClose}
              style={[styles.fill, { backgroundColor: colors.backdrop }]}
            />
          </View>
        )}
      </View>
    );
  }
  return (
    <Drawer
      open={isOpen}
      onOpen={onOpen}
      onClose={onClose}
      drawerType="front"
      drawerStyle={panelStyle}
      overlayAccessibilityLabel={t('closeMenu')}
      renderDrawerContent={() => content}
    >
      {children}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flexDirection: 'row' },
});
