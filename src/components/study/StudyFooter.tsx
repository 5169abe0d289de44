import type { ReactElement, ReactNode } from 'react';

import { useAppSelector } from '../../app/core/hooks';
import type { Document } from '../../app/documents/records';
import { selectHasEnoughText } from '../../app/study/sources';
import JobStatus from '../jobs/JobStatus';
import ExtractionStatus from '../text/ExtractionStatus';
import ExtractTextButton from '../text/ExtractTextButton';
import { MATERIALS, type Material } from './materials';

type StudyFooterProps = { document: Document; material: Material; children: ReactNode };

/** A study tab's main button. It waits for an extraction, so that nothing is made from half of the text. */
export default function StudyFooter({ document, material, children }: StudyFooterProps): ReactElement {
  const hasEnoughText = useAppSelector((state) => selectHasEnoughText(state, document.id));

  return (
    <JobStatus {...MATERIALS[material]} documentId={document.id}>
      <ExtractionStatus documentId={document.id}>
        {hasEnoughText ? children : <ExtractTextButton document={document} />}
      </ExtractionStatus>
    </JobStatus>
  );
}
