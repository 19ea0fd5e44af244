import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Section } from '@/components/common/Section';
import { tints } from '@/constants/theme';
import { useUser } from '@/hooks/use-records';

import { DeleteAccountForm } from './DeleteAccountForm';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['accountDeletion', 'common']);
  const { coinBalance, tier } = useUser();

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        {tier !== 'free' && (
          <Banner tone="warning" icon="credit-card-outline" text={t('subscriptionWarning')} />
        )}
        <ListGroup title={t('losses.title')}>
          <ListRow
            icon="robot-outline"
            tint={tints.violet}
            title={t('losses.agents')}
            description={t('losses.agentsHint')}
          />
          <ListRow
            icon="circle-multiple-outline"
            tint={tints.orange}
            title={t('common:coins', { count: coinBalance })}
            description={t('losses.coinsHint')}
          />
          <ListRow
            icon="link-variant-off"
            tint={tints.blue}
            title={t('losses.integrations')}
            description={t('losses.integrationsHint')}
          />
        </ListGroup>
        <Button
          variant="tonal"
          icon="tray-arrow-down"
          label={t('exportFirst')}
          onPress={() => router.navigate('/settings/export')}
        />
        <Section title={t('proof.title')}>
          <DeleteAccountForm />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
