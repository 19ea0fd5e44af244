import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native-paper';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { usePreference } from '@/hooks/use-preferences';

export function ReadAloudRow(): ReactElement {
  const { t } = useTranslation('voice');
  const [isOn, setIsOn] = usePreference('readsRepliesAloud');
  return (
    <ListRow
      icon="volume-high"
      tint={tints.green}
      title={t('readAloud')}
      description={t('readAloudHint')}
      trailing={<Switch aria-label={t('readAloud')} value={isOn} onValueChange={setIsOn} />}
    />
  );
}
