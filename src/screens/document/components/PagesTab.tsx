import FilePlus from 'lucide-react-native/icons/file-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { checkRoom, MAX_PAGES } from '../../../app/documents/pageLimit';
import type { Document } from '../../../app/documents/records';
import ActionSheet from '../../../components/common/ActionSheet';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import { useAction } from '../../../components/common/hooks/useAction';
import { useToast } from '../../../components/common/hooks/useToast';
import ScreenBody from '../../../components/common/ScreenBody';
import Text from '../../../components/common/Text';
import ImportDialog from '../../../components/imports/ImportDialog';
import { useImports } from '../../../components/imports/useImports';
import { usePageSources } from '../../../components/imports/usePageSources';
import { spacing } from '../../../styles/theme';
import PageGrid from './PageGrid';
import PagesFooter from './PagesFooter';

type PagesTabProps = { document: Document };

export default function PagesTab({ document }: PagesTabProps): ReactElement {
  const showToast = useToast();
  const imports = useImports(document.id, () => showToast('Added at the end of the document'));
  const sources = usePageSources(document.id, imports);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const pageCount = document.pages.length;

  const addPages = useAction(async () => {
    checkRoom(MAX_PAGES - pageCount, 1);
    setIsChoosingSource(true);
  });

  return (
    <>
      {pageCount === 0 ? (
        <ScreenBody>
          <EmptyState icon={FilePlus} title="No pages" message="Scan some, or add photos or a PDF.">
            <Button label="Add pages" icon={Plus} onPress={addPages.run} />
          </EmptyState>
        </ScreenBody>
      ) : (
        <ScreenBody isScrollable={false} footer={<PagesFooter document={document} />}>
          <PageGrid
            document={document}
            header={
              <View style={styles.toolbar}>
                <Text variant="caption" tone="muted" style={styles.hint}>
                  {pageCount > 1 && 'Hold and drag to reorder'}
                </Text>
                <Button label="Add pages" icon={Plus} variant="plain" isCompact onPress={addPages.run} />
              </View>
            }
          />
        </ScreenBody>
      )}
      {isChoosingSource && (
        <ActionSheet title="Add pages" actions={sources} onClose={() => setIsChoosingSource(false)} />
      )}
      <ImportDialog step={imports.step} />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.sm, paddingStart: spacing.xs },
  hint: { flex: 1 },
});
