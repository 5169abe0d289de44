import { MIN_STUDY_CHARACTERS } from '@dogear/contract';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import EmptyState from '../common/EmptyState';
import ScreenBody from '../common/ScreenBody';
import ExtractTextButton from './ExtractTextButton';

type ExtractTextFirstProps = { documentId: string; product: 'summary' | 'translation' | 'quiz' };

/** A study tab of a document that has too little text. */
export default function ExtractTextFirst({ documentId, product }: ExtractTextFirstProps): ReactElement {
  return (
    <ScreenBody footer={<ExtractTextButton documentId={documentId} />}>
      <EmptyState
        icon={ScanText}
        title="Extract text first"
        message={`A ${product} is made from the text of your pages, and needs at least ${MIN_STUDY_CHARACTERS} characters.`}
      />
    </ScreenBody>
  );
}
