import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/common/ConnectionBanner';
import { QueryContent } from '@/components/common/QueryContent';
import { Screen } from '@/components/common/Screen';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { spacing } from '@/constants/theme';
import { useStoreCatalog } from '@/hooks/store/use-store-catalog';

import { CoinsTab } from './CoinsTab';
import { PlansTab } from './PlansTab';

const TAB_NAMES = ['coins', 'plans'] as const;

export function StoreScreen({ tabName }: { tabName?: string }): ReactElement {
  const { t } = useTranslation('store');
  const catalogQuery = useStoreCatalog();
  const selectedTab = tabName === 'plans' ? 'plans' : 'coins';
  const Tab = selectedTab === 'plans' ? PlansTab : CoinsTab;

  return (
    <Screen title={t('title')} showsConnectionBanner={false}>
      <ConnectionBanner hint={t('offlineHint')} />
      <View style={styles.tabs}>
        <SegmentedTabs
          tabs={TAB_NAMES.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          selectedValue={selectedTab}
          onSelect={(tab) => router.setParams({ tab })}
        />
      </View>
      <QueryContent query={catalogQuery}>{(catalog) => <Tab catalog={catalog} />}</QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
