import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../app/core/hooks';
import type { Document, Page } from '../../../app/documents/records';
import { hasProposal, hasWords, shownText } from '../../../app/text/textRecords';
import { selectTextStatus } from '../../../app/text/textStatus';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import Notice from '../../../components/common/Notice';
import ReadingText from '../../../components/common/ReadingText';
import Text from '../../../components/common/Text';
import type { TextRange } from '../../../lib/readingLayout';
import { useAppNavigation } from '../../../navigation/routes';
import { spacing } from '../../../styles/theme';
import Comparison from './Comparison';
import PageAdvice from './PageAdvice';
import PageMenu from './PageMenu';
import ProposalButtons from './ProposalButtons';
import StatusBadge from './StatusBadge';

type PageCardProps = {
  document: Document;
  page: Page;
  pageNumber: number;
  marks?: TextRange[];
  onFirstMarkLayout: (top: number) => void;
  /** Whether a proposal gets its own Accept and Discard, because the pinned ones also cover other pages. */
  hasOwnButtons: boolean;
};

export default function PageCard({
  document,
  page,
  pageNumber,
  marks,
  onFirstMarkLayout,
  hasOwnButtons,
}: PageCardProps): ReactElement {
  const navigation = useAppNavigation();
  const status = useAppSelector((state) => selectTextStatus(state, document, page.id));
  // The page's id rather than a flag, because the list hands this card on to other pages.
  const [menuPageId, setMenuPageId] = useState<string | null>(null);
  const text = document.texts[page.id];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.name}>
          <Text role="heading" variant="cardTitle">{`Page ${pageNumber}`}</Text>
          <StatusBadge status={status} text={text} />
        </View>
        {!hasProposal(text) && (
          <IconButton
            icon={Pencil}
            label={`Edit the text of page ${pageNumber}`}
            tone="supporting"
            isDisabled={status === 'pending'}
            onPress={() => navigation.navigate('TextEditor', { documentId: document.id, pageId: page.id })}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label={`Options for page ${pageNumber}`}
          tone="supporting"
          onPress={() => setMenuPageId(page.id)}
        />
      </View>

      {status === 'failed' && text?.error ? <Notice kind="error" message={text.error} /> : null}
      {status !== 'pending' && <PageAdvice document={document} page={page} />}
      {hasProposal(text) && <Comparison original={shownText(text)} improved={text.proposal} />}
      {hasProposal(text) && hasOwnButtons && (
        <ProposalButtons documentId={document.id} pages={[page]} pageNumber={pageNumber} />
      )}
      {!hasProposal(text) && hasWords(text) && (
        <ReadingText text={shownText(text)} marks={marks} onFirstMarkLayout={onFirstMarkLayout} />
      )}
      {status === 'done' && !hasWords(text) && <Text tone="supporting">No text on this page.</Text>}

      {menuPageId === page.id && (
        <PageMenu
          document={document}
          page={page}
          pageNumber={pageNumber}
          onClose={() => setMenuPageId(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.cardGap },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.sm,
    marginEnd: -spacing.sm,
  },
  name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
