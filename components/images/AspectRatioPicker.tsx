import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { ASPECT_RATIOS, type AspectRatio } from './aspect-ratios';

interface AspectRatioPickerProps {
  selectedRatio: AspectRatio;
  onSelect: (ratio: AspectRatio) => void;
}

export function AspectRatioPicker({
  selectedRatio,
  onSelect,
}: AspectRatioPickerProps): ReactElement {
  const { t } = useTranslation('images');
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={t('aspectRatio')} style={styles.options}>
      {(Object.keys(ASPECT_RATIOS) as AspectRatio[]).map((ratio) => {
        const isSelected = ratio === selectedRatio;
        const [backgroundColor, color] = isSelected
          ? [colors.primaryContainer, colors.onPrimaryContainer]
          : [colors.surfaceVariant, colors.onSurfaceVariant];
        const borderColor = isSelected ? colors.primary : backgroundColor;
        return (
          <Touchable
            key={ratio}
            role="radio"
            label={t(`aspectRatios.${ratio}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(ratio)}
            style={styles.option}
          >
            <View style={[styles.chip, { backgroundColor, borderColor }]}>
              <Icon name={ASPECT_RATIOS[ratio].icon} size={16} color={color} />
              <Text variant="labelMedium" style={{ color }}>
                {t(`aspectRatios.${ratio}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  option: { flexGrow: 1, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
