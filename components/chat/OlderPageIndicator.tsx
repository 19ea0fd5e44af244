import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { ThreadPages } from '@/hooks/chat/use-thread-pages';

/** Keeps its height when there is no older page, so that the rows beneath it do not move. */
export function OlderPageIndicator({ pages }: { pages: ThreadPages }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <View style={styles.indicator}>
      {pages.hasOlderPage && (
        <Button
          variant="text"
          label={t(pages.errorCode ? 'olderPage.retry' : 'olderPage.load')}
          isLoading={pages.isLoading}
          onPress={pages.loadNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ indicator: { minHeight: MIN_TARGET_SIZE } });
