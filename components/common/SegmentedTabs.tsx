import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/use-app-theme';

import { Touchable } from './Touchable';

const MAX_FITTING_TAB_COUNT = 4;

interface SegmentedTabsProps<Value extends string> {
  tabs: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Tabs that share the width, and scroll when their labels do not fit. */
export function SegmentedTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: SegmentedTabsProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const scrollView = useRef<ScrollView>(null);
  const paddingHorizontal = tabs.length > MAX_FITTING_TAB_COUNT ? spacing.lg : 6;

  function revealTab({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - spacing.xxl),
      animated: false,
    });
  }

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              onLayout={isSelected ? revealTab : undefined}
              style={[
                styles.tab,
                { paddingHorizontal },
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <Text
                variant="labelLarge"
                style={[
                  styles.label,
                  { color: isSelected ? colors.onPrimary : colors.onSurfaceVariant },
                ]}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',

    borderRadius: radius.pill,
  },
  label: { fontWeight: '600', letterSpacing: 0 },
});
