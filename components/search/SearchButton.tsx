import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';

export function SearchButton(): ReactElement {
  const { t } = useTranslation('search');
  return (
    <IconButton icon="magnify" label={t('title')} onPress={() => router.navigate('/search')} />
  );
}
