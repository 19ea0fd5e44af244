import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { useMenu } from '@/hooks/use-overlays';
import { usePreference } from '@/hooks/use-preferences';

const APPEARANCES = [
  { value: 'system', icon: 'cellphone', tint: tints.sky },
  { value: 'light', icon: 'white-balance-sunny', tint: tints.orange },
  { value: 'dark', icon: 'weather-night', tint: tints.indigo },
] as const;

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation('settings');
  const showMenu = useMenu();
  const [appearance, setAppearance] = usePreference('appearance');
  const title = t('appearance.title');
  const options = APPEARANCES.map(({ value, icon, tint }) => ({
    label: t(`appearance.${value}`),
    icon,
    tint,
    isSelected: value === appearance,
    onSelect: () => setAppearance(value),
  }));

  return (
    <ListRow
      icon="palette-outline"
      tint={tints.pink}
      title={title}
      description={t(`appearance.${appearance}`)}
      onPress={() => showMenu({ title, options })}
    />
  );
}
