import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Translation } from '../../../app/study/studyRecords';
import Card from '../../../components/common/Card';
import ReadingText from '../../../components/common/ReadingText';
import { chunkText } from '../../../lib/chunkText';
import { spacing } from '../../../styles/theme';
import TranslationHeading from './TranslationHeading';

type TranslationReaderProps = {
  translation: Translation;
  /** What scrolls above the translation. */
  children: ReactNode;
};

/** About a printed page. */
const PASSAGE_CHARACTERS = 3000;

/** A list of passages, because a book's translation is far too long to lay out at once. */
export default function TranslationReader({ translation, children }: TranslationReaderProps): ReactElement {
  const passages = useMemo(() => chunkText(translation.text, PASSAGE_CHARACTERS), [translation.text]);
  return (
    <FlashList
      data={passages}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderItem={({ item, index }) => (
        <Card style={styles.passage}>
          {index === 0 && <TranslationHeading translation={translation} />}
          <ReadingText text={item} />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  header: { gap: spacing.cardGap, paddingBottom: spacing.cardGap },
  passage: { marginBottom: spacing.cardGap },
});
