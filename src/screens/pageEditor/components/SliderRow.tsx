import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../../components/common/Text';
import { colors, sizes, spacing } from '../../../styles/theme';

type SliderRowProps = {
  label: string;
  range: { min: number; max: number };
  value: number;
  valueText: string;
  onSlide: (value: number) => void;
  onRelease: (value: number) => void;
};

export default function SliderRow({
  label,
  range,
  value,
  valueText,
  onSlide,
  onRelease,
}: SliderRowProps): ReactElement {
  // The slider takes a value of 0 for no value, so its positions count from 1.
  const offset = 1 - range.min;
  // Handing the slider its own values back while it moves would make its thumb jitter.
  const [valueAtGrab, setValueAtGrab] = useState<number | null>(null);

  function handleRelease(position: number): void {
    setValueAtGrab(null);
    onRelease(position - offset);
  }

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="label" tone="supporting">
        {label}
      </Text>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        minimumValue={range.min + offset}
        maximumValue={range.max + offset}
        step={1}
        value={(valueAtGrab ?? value) + offset}
        onSlidingStart={() => setValueAtGrab(value)}
        onValueChange={(position) => onSlide(position - offset)}
        onSlidingComplete={handleRelease}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.disabled}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <Text aria-hidden variant="strongLabel" style={styles.value}>
        {valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  slider: { flex: 1, height: sizes.target },
  value: { minWidth: sizes.target, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
