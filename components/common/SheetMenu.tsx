import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';
import type { MenuOptions } from '@/hooks/use-overlays';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export function SheetMenu({
  title,
  options,
  onClose,
}: MenuOptions & { onClose: () => void }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(
        ({ label, icon, tint, isSelected, isDestructive, isDisabled, onSelect }, index) => (
          <Touchable
            key={index}
            role={isSelected === undefined ? 'button' : 'radio'}
            label={label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => {
              onClose();
              onSelect();
            }}
            style={[
              styles.option,
              { borderColor: isSelected ? colors.primary : colors.outlineVariant },
              isDisabled && styles.disabled,
            ]}
          >
            <IconTile
              icon={icon}
              tint={isDestructive ? colors.error : (tint ?? colors.primary)}
              size={48}
            />
            <Text style={[styles.label, isDestructive && { color: colors.error }]}>{label}</Text>
            {isSelected && <Icon name="check-circle" color={colors.primary} />}
            {isSelected === undefined && (
              <Icon name={isDisabled ? 'lock-outline' : 'chevron-right'} size={20} />
            )}
          </Touchable>
        ),
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  disabled: { opacity: 0.45 },
  label: { flex: 1, fontSize: 17, fontWeight: '600' },
});
