import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import type { ChoiceProps } from './choice';
import Text from './Text';
import Touchable from './Touchable';

/** Tabs inside a screen. They share its width, and scroll sideways when large text outgrows it. */
export default function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale > 1;

  return (
    <View role="tablist" style={styles.track}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              disabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={[styles.tab, hasLargeText && styles.roomyTab]}
            >
              {isSelected && <View style={styles.thumb} />}
              <Text variant="strongLabel" tone={isSelected ? 'primary' : 'supporting'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.divider, overflow: 'hidden' },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    minHeight: sizes.target,
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  roomyTab: { paddingHorizontal: spacing.md },
  thumb: {
    ...StyleSheet.absoluteFill,
    ...shadows.faint,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
