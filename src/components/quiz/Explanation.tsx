import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AskedQuestion } from '../../app/study/askedQuestions';
import { useAppNavigation } from '../../navigation/routes';
import { colors, radii, spacing } from '../../styles/theme';
import Button from '../common/Button';
import ReadingText from '../common/ReadingText';
import Text from '../common/Text';

type ExplanationProps = { question: AskedQuestion };

/** Why the answer is right, with the words of the source and the way to their page. */
export default function Explanation({ question }: ExplanationProps): ReactElement {
  const navigation = useAppNavigation();
  const { documentId, explanation, page, quote, sourceKind } = question;

  return (
    <>
      {explanation !== '' && <ReadingText text={explanation} />}
      <View style={styles.source}>
        <View style={styles.heading}>
          <Text variant="caption" tone="supporting" style={styles.caption}>
            {`From the ${sourceKind}`}
          </Text>
          {page && (
            <Button
              label={`Page ${page.number}`}
              accessibilityLabel={`Open page ${page.number}`}
              icon={BookOpen}
              variant="plain"
              isCompact
              onPress={() => navigation.navigate('PagePreview', { documentId, pageId: page.id })}
            />
          )}
        </View>
        <ReadingText text={quote.replace(/\s+/g, ' ')} variant="body" style={styles.quote} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  source: { borderRadius: radii.md, backgroundColor: colors.tint },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  caption: { padding: spacing.md },
  quote: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
