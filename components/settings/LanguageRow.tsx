import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { tints } from '@/constants/theme';
import { useChangeLanguage } from '@/hooks/settings/use-change-language';
import { useLanguage } from '@/hooks/use-language';
import { useMenu, type MenuOption } from '@/hooks/use-overlays';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('settings');
  const showMenu = useMenu();
  const currentLanguage = useLanguage();
  const changeLanguage = useChangeLanguage();
  const title = t('language');
  const options = LANGUAGES.map<MenuOption>((language) => ({
    label: LANGUAGE_NAMES[language],
    icon: 'translate',
    tint: tints.blue,
    isSelected: language === currentLanguage,
    onSelect: () => changeLanguage.run(language),
  }));

  return (
    <ListRow
      icon="translate"
      tint={tints.blue}
      title={title}
      description={LANGUAGE_NAMES[currentLanguage]}
      isLoading={changeLanguage.isPending}
      onPress={() => showMenu({ title, options })}
    />
  );
}
