import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NeedsYouSection } from '@/components/approvals/NeedsYouSection';
import { Screen } from '@/components/common/Screen';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { spacing } from '@/constants/theme';
import { useText } from '@/hooks/use-text';

import { ACTIVITY_TABS } from './activity-tabs';

export function ActivityScreen({ tabName }: { tabName?: string }): ReactElement {
  const getText = useText();
  const selectedTab = ACTIVITY_TABS.find(({ name }) => name === tabName) ?? ACTIVITY_TABS[0];
  return (
    <Screen title={getText('activity:title')}>
      <PermissionBanner style={styles.section} />
      <NeedsYouSection />
      <View style={styles.section}>
        <SegmentedTabs
          tabs={ACTIVITY_TABS.map(({ name, labelKey }) => ({
            value: name,
            label: getText(labelKey),
          }))}
          selectedValue={selectedTab.name}
          onSelect={(tab) => router.setParams({ tab })}
        />
      </View>
      <selectedTab.Content />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
