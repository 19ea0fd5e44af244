import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';

import { AgentGrid } from '@/components/agents/AgentGrid';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { usePasswordOffer } from '@/hooks/auth/use-password-offer';
import { useAppTheme } from '@/hooks/use-app-theme';
import { useBackHandler } from '@/hooks/use-back-handler';

import { DrawerContent } from './DrawerContent';
import { HOME_HEADER_ACTIONS } from './home-header-actions';

const MAX_DRAWER_WIDTH = 320;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const openDrawer = useCallback(() => setIsDrawerOpen(true), []);
  const closeDrawer = useCallback(() => setIsDrawerOpen(false), []);
  useBackHandler(isDrawerOpen, closeDrawer);
  usePasswordOffer();

  return (
    <Drawer
      open={isDrawerOpen}
      onOpen={openDrawer}
      onClose={closeDrawer}
      drawerType="front"
      drawerStyle={{
        width: Math.min(width * 0.82, MAX_DRAWER_WIDTH),
        backgroundColor: colors.surface,
      }}
      overlayAccessibilityLabel={t('closeMenu')}
      renderDrawerContent={() => <DrawerContent isOpen={isDrawerOpen} onClose={closeDrawer} />}
    >
      <Screen
        title={t('appName')}
        leading={<IconButton icon="menu" label={t('openMenu')} onPress={openDrawer} />}
        actions={HOME_HEADER_ACTIONS.map((HeaderAction, index) => (
          <HeaderAction key={index} />
        ))}
      >
        <AgentGrid />
      </Screen>
    </Drawer>
  );
}
