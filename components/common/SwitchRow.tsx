import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  icon: IconName;
  tint?: string;
  title: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={<Switch aria-label={rowProps.title} value={value} onValueChange={onValueChange} />}
    />
  );
}
