import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import { useAppDispatch } from '../../app/core/hooks';
import { extractionJob, extractText } from '../../app/text/extractText';
import { useAppNavigation } from '../../navigation/routes';
import JobButton from '../jobs/JobButton';

type ExtractTextButtonProps = { documentId: string };

/** Starts the extraction, and moves to the Text tab, which shows its progress. */
export default function ExtractTextButton({ documentId }: ExtractTextButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function handlePress(): void {
    void dispatch(extractText(documentId));
    navigation.popTo('Document', { documentId, tab: 'text' });
  }

  return (
    <JobButton
      job={extractionJob}
      documentId={documentId}
      label="Extract text"
      icon={ScanText}
      onPress={handlePress}
    />
  );
}
