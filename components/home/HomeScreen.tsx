import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgentGrid } from '@/components/agents/AgentGrid';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { usePasswordOffer } from '@/hooks/auth/use-password-offer';

import { HOME_HEADER_ACTIONS } from './home-header-actions';
import { SideDrawer } from './SideDrawer';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const openDrawer = useCallback(() => setIsDrawerOpen(true), []);
  const closeDrawer = useCallback(() => setIsDrawerOpen(false), []);
  usePasswordOffer();

  return (
    <SideDrawer isOpen={isDrawerOpen} onOpen={openDrawer} onClose={closeDrawer}>
      <Screen
        title={t('appName')}
        leading={<IconButton icon="menu" label={t('openMenu')} onPress={openDrawer} />}
        actions={HOME_HEADER_ACTIONS.map((HeaderAction, index) => (
          <HeaderAction key={index} />
        ))}
      >
        <AgentGrid />
      </Screen>
    </SideDrawer>
  );
}
