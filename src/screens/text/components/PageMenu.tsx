import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { selectIsOnline } from '../../../app/core/connectionSlice';
import { useAppSelector } from '../../../app/core/hooks';
import type { Document, Page } from '../../../app/documents/records';
import { NEEDS_CONNECTION } from '../../../app/jobs/defineJob';
import { extractionJob } from '../../../app/text/extractText';
import { improvementJob } from '../../../app/text/improveText';
import { isRead } from '../../../app/text/pageStates';
import { hasProposal, hasWords, shownText } from '../../../app/text/textRecords';
import ActionSheet from '../../../components/common/ActionSheet';
import { useCopy } from '../../../components/common/hooks/useCopy';
import { useCanStart } from '../../../components/jobs/useCanStart';
import { useReExtract } from '../../../components/text/useReExtract';
import { useAppNavigation } from '../../../navigation/routes';
import { useImprove } from '../hooks/useImprove';

type PageMenuProps = { document: Document; page: Page; pageNumber: number; onClose: () => void };

export default function PageMenu({ document, page, pageNumber, onClose }: PageMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const copy = useCopy();
  const reExtract = useReExtract(document);
  const improve = useImprove(document);
  const canExtract = useCanStart(extractionJob, document.id);
  const canImprove = useCanStart(improvementJob, document.id);
  const offlineNote = useAppSelector(selectIsOnline) ? undefined : NEEDS_CONNECTION;
  const text = document.texts[page.id];
  const isImprovable = hasWords(text) && !hasProposal(text);

  const actions = [
    hasWords(text) && { label: 'Copy text', icon: Copy, onPress: () => copy(shownText(text)) },
    {
      label: 'View the page',
      icon: Eye,
      onPress: () => navigation.navigate('PagePreview', { documentId: document.id, pageId: page.id }),
    },
    isImprovable && {
      label: 'Improve with AI',
      description: offlineNote,
      icon: Sparkles,
      isDisabled: !canImprove,
      onPress: () => void improve([page]),
    },
    {
      label: isRead(text) ? 'Re-extract' : 'Extract text',
      description: offlineNote,
      icon: RefreshCw,
      isDisabled: !canExtract,
      onPress: () => void reExtract([page]),
    },
    page.kind === 'pdf' && {
      label: 'Read as a picture',
      description: offlineNote ?? 'If its text came out wrong',
      icon: ScanText,
      isDisabled: !canExtract,
      onPress: () => void reExtract([page], { forceOcr: true }),
    },
  ];

  return <ActionSheet title={`Page ${pageNumber}`} actions={actions} onClose={onClose} />;
}
