import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import ScreenFrame from '../../components/common/ScreenFrame';
import SegmentedTabs from '../../components/common/SegmentedTabs';
import DocumentGate from '../../components/documents/DocumentGate';
import type { DocumentTab, RouteProps } from '../../navigation/routes';
import { spacing } from '../../styles/theme';
import QuizTab from '../quiz/QuizTab';
import SummaryTab from '../summary/SummaryTab';
import TextTab from '../text/TextTab';
import TranslationTab from '../translation/TranslationTab';
import DocumentHeader from './components/DocumentHeader';
import PagesTab from './components/PagesTab';

const TABS = [
  { value: 'pages', label: 'Pages' },
  { value: 'text', label: 'Text' },
  { value: 'summary', label: 'Summary' },
  { value: 'translation', label: 'Translation' },
  { value: 'quiz', label: 'Quiz' },
] as const;

export default function DocumentScreen({ navigation, route }: RouteProps<'Document'>): ReactElement {
  const { documentId, tab = 'pages', pageId, query } = route.params;

  function showTab(chosen: DocumentTab): void {
    navigation.setParams({ tab: chosen, pageId: undefined, query: undefined });
  }

  return (
    <DocumentGate key={documentId} documentId={documentId}>
      {(document) => (
        <ScreenFrame>
          <DocumentHeader document={document} />
          <View style={styles.tabs}>
            <SegmentedTabs options={TABS} value={tab} onChange={showTab} />
          </View>
          {tab === 'pages' && <PagesTab document={document} />}
          {tab === 'text' && (
            <TextTab key={pageId} document={document} focusedPageId={pageId} query={query} />
          )}
          {tab === 'summary' && <SummaryTab document={document} />}
          {tab === 'translation' && <TranslationTab document={document} />}
          {tab === 'quiz' && <QuizTab document={document} />}
        </ScreenFrame>
      )}
    </DocumentGate>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
