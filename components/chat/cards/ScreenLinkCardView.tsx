import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { useAgentNavigation } from '@/hooks/agents/use-agent-navigation';
import type { ScreenLinkCard } from '@/types/api.generated';

import type { CardProps } from './card-renderers';

export type ScreenName = ScreenLinkCard['screen'];

const SCREEN_ICONS: Record<ScreenName, IconName> = {
  agents: 'view-grid-outline',
  agent_create: 'plus',
  agent_edit: 'tune-variant',
  activity: 'bell-outline',
  tasks: 'checkbox-marked-circle-outline',
  reminders: 'alarm',
  jobs: 'progress-clock',
  routines: 'calendar-sync-outline',
  notes: 'note-text-outline',
  files: 'folder-outline',
  integrations: 'power-plug-outline',
  store: 'storefront-outline',
  search: 'magnify',
  memory: 'brain',
  history: 'history',
  usage: 'chart-bar',
  settings: 'cog-outline',
  model_key: 'key-outline',
};

interface ScreenLinkProps {
  screen: ScreenName;
  /** The agent whose form `agent_edit` opens. */
  agentId: string;
}

export function ScreenLink({ screen, agentId }: ScreenLinkProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const { openAgentCreation } = useAgentNavigation();
  // A newer server may name a screen that this release lacks.
  if (!(screen in SCREEN_ICONS)) return null;

  function openScreen(): void {
    switch (screen) {
      case 'agents':
        return router.dismissTo('/');
      case 'agent_create':
        return openAgentCreation();
      case 'agent_edit':
        return router.navigate(`/agents/${agentId}/edit`);
      case 'model_key':
        return router.navigate('/settings/model-key');
      case 'tasks':
      case 'reminders':
      case 'jobs':
      case 'routines':
        return router.navigate(`/activity?tab=${screen}`);
      default:
        return router.navigate(`/${screen}`);
    }
  }

  return (
    <Button
      variant="tonal"
      icon={SCREEN_ICONS[screen]}
      label={t(`screens.${screen}`)}
      onPress={openScreen}
      style={styles.link}
    />
  );
}

export function ScreenLinkCardView({ card, message }: CardProps<'screen_link'>): ReactElement {
  return <ScreenLink screen={card.screen} agentId={message.agentId} />;
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start' } });
