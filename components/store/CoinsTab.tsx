import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { ScrollContent } from '@/components/common/ScrollContent';
import { tints } from '@/constants/theme';
import type { StoreCatalog } from '@/hooks/store/use-store-catalog';

import { BalanceCard } from './BalanceCard';
import { CoinPacks } from './CoinPacks';
import { Footnote } from './Footnote';
import { PurchaseNotices } from './PurchaseNotices';
import { RestoreButton } from './RestoreButton';
import { RewardCard } from './RewardCard';

export function CoinsTab({ catalog }: { catalog: StoreCatalog }): ReactElement {
  const { t } = useTranslation('store');
  const hasProducts = catalog.prices.size > 0;
  return (
    <ScrollContent>
      <BalanceCard />
      <PurchaseNotices catalog={catalog} />
      {hasProducts && <CoinPacks catalog={catalog} />}
      {catalog.rewardOffer.isAvailable && <RewardCard offer={catalog.rewardOffer} />}
      <ListGroup>
        <ListRow
          icon="history"
          tint={tints.indigo}
          title={t('history.title')}
          onPress={() => router.navigate('/store/history')}
        />
      </ListGroup>
      <View>
        <Footnote text={t('coins.disclaimer')} />
        {hasProducts && <RestoreButton />}
      </View>
    </ScrollContent>
  );
}
