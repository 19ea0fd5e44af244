import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/common/SwitchRow';
import { tints } from '@/constants/theme';
import { usePreference } from '@/hooks/use-preferences';

export function ReadAloudRow(): ReactElement {
  const { t } = useTranslation('voice');
  const [isOn, setIsOn] = usePreference('readsRepliesAloud');
  return (
    <SwitchRow
      icon="volume-high"
      tint={tints.green}
      title={t('readAloud')}
      description={t('readAloudHint')}
      value={isOn}
      onValueChange={setIsOn}
    />
  );
}
