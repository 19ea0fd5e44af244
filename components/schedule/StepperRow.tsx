import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { radius, tints } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

interface StepperRowProps {
  icon: IconName;
  /** States the current value, as in "Every 2 weeks". */
  title: string;
  value: number;
  maxValue: number;
  onChange: (value: number) => void;
}

/** A list row that counts from 1 to `maxValue`. */
export function StepperRow({
  icon,
  title,
  value,
  maxValue,
  onChange,
}: StepperRowProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { colors } = useAppTheme();
  return (
    <ListRow
      icon={icon}
      tint={tints.sky}
      title={title}
      trailing={
        <View style={[styles.stepper, { backgroundColor: colors.surfaceVariant }]}>
          <IconButton
            icon="minus"
            size={20}
            label={t('decrease', { title })}
            disabled={value <= 1}
            onPress={() => onChange(value - 1)}
          />
          <IconButton
            icon="plus"
            size={20}
            label={t('increase', { title })}
            disabled={value >= maxValue}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: radius.pill, marginVertical: -2 },
});
