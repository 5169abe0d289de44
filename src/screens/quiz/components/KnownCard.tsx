import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../../app/documents/records';
import { progressOf } from '../../../app/review/progress';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ProgressBar from '../../../components/common/ProgressBar';
import Text from '../../../components/common/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../styles/theme';

type KnownCardProps = { document: Document };

/** How much of the document is known, and which pages to read again. Nothing before the first answer. */
export default function KnownCard({ document }: KnownCardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { questionCount, answeredCount, knownCount, missedPages } = progressOf(document);
  if (answeredCount === 0) return null;

  return (
    <Card title="Questions you know">
      <ProgressBar label="Questions you know" done={knownCount} total={questionCount} />
      {missedPages.length > 0 && (
        <>
          <Text variant="label" tone="supporting">
            Pages to read again
          </Text>
          <View style={styles.pages}>
            {missedPages.map(({ id, number, missedCount }) => (
              <Button
                key={id}
                label={`Page ${number} · ${missedCount} missed`}
                variant="secondary"
                isCompact
                onPress={() => navigation.navigate('PagePreview', { documentId: document.id, pageId: id })}
              />
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
