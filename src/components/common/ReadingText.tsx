import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import type { StyleProp, TextStyle, ViewStyle } from 'react-native';

import { layOutParagraphs } from '../../lib/readingLayout';
import type { TextRange } from '../../lib/readingLayout';
import type { Script } from '../../lib/textDirection';
import { colors, scriptFaces, spacing, textStyles } from '../../styles/theme';
import type { TextVariant } from '../../styles/theme';
import Text from './Text';
import type { Tone } from './Text';

type ReadingTextProps = {
  text: string;
  variant?: TextVariant;
  tone?: Tone;
  /** Parts of `text` to highlight, in reading order. */
  marks?: readonly TextRange[];
  markColor?: string;
  /** Turn it off inside a control: on Android, selectable text takes the tap. */
  isSelectable?: boolean;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
};

const BOLD_FACES: string[] = [textStyles.button.fontFamily, textStyles.title.fontFamily];

function scriptStyle(script: Script, variant: TextVariant): TextStyle | null {
  if (script === 'other') return null;
  const { regular, bold, lineHeightRatio } = scriptFaces[script];
  const { fontFamily, fontSize } = textStyles[variant];
  return {
    fontFamily: BOLD_FACES.includes(fontFamily) ? bold : regular,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}

/** Text from a document, in any language. Each paragraph runs in its own direction, in its script's face. */
export default function ReadingText({
  text,
  variant = 'reading',
  tone,
  marks,
  markColor = colors.highlight,
  isSelectable = true,
  numberOfLines,
  style,
}: ReadingTextProps): ReactElement {
  const paragraphs = useMemo(() => layOutParagraphs(text, marks), [text, marks]);
  const markStyle = { backgroundColor: markColor, color: colors.text };

  return (
    <View style={[styles.paragraphs, style]}>
      {paragraphs.map(({ direction, script, spans }, index) => (
        // Android aligns text by its parent's `direction`, and iOS by its own `writingDirection`.
        <View key={index} style={{ direction }}>
          <Text
            variant={variant}
            tone={tone}
            selectable={isSelectable}
            numberOfLines={numberOfLines}
            style={[scriptStyle(script, variant), { writingDirection: direction }]}
          >
            {spans.map((span, spanIndex) =>
              span.isMarked ? (
                <NativeText key={spanIndex} style={markStyle}>
                  {span.text}
                </NativeText>
              ) : (
                span.text
              ),
            )}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: spacing.md },
});
