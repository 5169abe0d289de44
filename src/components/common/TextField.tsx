import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { textDirection } from '../../lib/textDirection';
import { colors, inputText, radii, sizes, spacing, textStyles } from '../../styles/theme';
import ErrorText from './ErrorText';
import { useImmediateValue } from './hooks/useImmediateValue';
import Text, { MAX_FONT_SCALE } from './Text';

type TextFieldProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** For a field that a title just above it already names. Screen readers still hear the label. */
  isLabelHidden?: boolean;
  error?: string | null;
  /** Its colour while it has no focus. */
  fill?: string;
  style?: StyleProp<ViewStyle>;
};

export default function TextField({
  label,
  value,
  onChangeText,
  isLabelHidden = false,
  error,
  fill = colors.field,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [text, handleChangeText] = useImmediateValue(value, onChangeText);
  const [isFocused, setIsFocused] = useState(false);
  const direction = textDirection(text);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="label" tone="supporting">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        value={text}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.supporting}
        cursorColor={colors.primary}
        style={[
          styles.input,
          { backgroundColor: fill },
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          { writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' },
        ]}
        {...inputProps}
      />
      {error ? <ErrorText>{error}</ErrorText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  input: {
    ...inputText,
    minHeight: sizes.button,
    padding: spacing.md,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  multiline: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.twoLineField,
    lineHeight: textStyles.reading.lineHeight,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
});
