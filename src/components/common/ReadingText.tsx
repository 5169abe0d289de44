import { useMemo, type ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { layOutParagraphs, type TextRange } from '../../lib/readingLayout';
import { scriptStyle } from '../../styles/scriptStyle';
import { colors, spacing, type TextVariant } from '../../styles/theme';
import { placeOfFirstMark } from './firstMark';
import Text from './Text';
import type { Tone } from './Text';

type ReadingTextProps = {
  text: string;
  variant?: TextVariant;
  tone?: Tone;
  /** Parts of `text` to highlight, in reading order. */
  marks?: readonly TextRange[];
  markColor?: string;
  /** Hears how far down the text its first mark is, to within a few lines. */
  onFirstMarkLayout?: (top: number) => void;
  /** Turn it off inside a control: on Android, selectable text takes the tap. */
  isSelectable?: boolean;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
};

/** Text from a document, in any language. Each paragraph runs in its own direction, in its script's face. */
export default function ReadingText({
  text,
  variant = 'reading',
  tone,
  marks,
  markColor = colors.highlight,
  onFirstMarkLayout,
  isSelectable = true,
  numberOfLines,
  style,
}: ReadingTextProps): ReactElement {
  const paragraphs = useMemo(() => layOutParagraphs(text, marks), [text, marks]);
  const markStyle = { backgroundColor: markColor, color: colors.text };
  const firstMark = onFirstMarkLayout && placeOfFirstMark(paragraphs);

  // Nested text has no layout of its own, so its paragraph is measured instead.
  function handleMarkedParagraphLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (firstMark) onFirstMarkLayout(layout.y + firstMark.share * layout.height);
  }

  return (
    <View style={[styles.paragraphs, style]}>
      {paragraphs.map(({ direction, script, spans }, index) => (
        // Android aligns text by its parent's `direction`, and iOS by its own `writingDirection`.
        <View
          key={index}
          style={{ direction }}
          onLayout={index === firstMark?.paragraphIndex ? handleMarkedParagraphLayout : undefined}
        >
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
