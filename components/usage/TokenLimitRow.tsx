import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { tints } from '@/constants/theme';
import { useTokenFormatter } from '@/hooks/usage/use-token-formatter';
import { useMenu, type MenuOption } from '@/hooks/use-overlays';

const TOKEN_LIMIT_CHOICES = [null, 25_000, 100_000, 250_000, 1_000_000, 5_000_000];

interface TokenLimitRowProps {
  tokenLimit: number | null;
  isLoading?: boolean;
  onChange: (tokenLimit: number | null) => void;
}

export function TokenLimitRow({
  tokenLimit,
  isLoading,
  onChange,
}: TokenLimitRowProps): ReactElement {
  const { t } = useTranslation('usage');
  const showMenu = useMenu();
  const formatTokens = useTokenFormatter();
  const title = t('limit.title');
  const formatLimit = (limit: number | null): string =>
    limit === null ? t('limit.none') : t('limit.value', { limit: formatTokens(limit) });
  const options = TOKEN_LIMIT_CHOICES.map<MenuOption>((limit) => ({
    label: formatLimit(limit),
    icon: limit === null ? 'infinity' : 'speedometer',
    tint: tints.indigo,
    isSelected: limit === tokenLimit,
    onSelect: () => onChange(limit),
  }));

  return (
    <ListRow
      icon="speedometer"
      tint={tints.indigo}
      title={title}
      description={formatLimit(tokenLimit)}
      isLoading={isLoading}
      onPress={() => showMenu({ title, options })}
    />
  );
}
