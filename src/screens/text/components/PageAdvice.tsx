import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import type { Document, Page } from '../../../app/documents/records';
import { turnPage } from '../../../app/editing/pageChanges';
import { extractionJob } from '../../../app/text/extractText';
import { isDoubtful, isTextOutdated, turnToUpright } from '../../../app/text/pageStates';
import { useAction } from '../../../components/common/hooks/useAction';
import { useToast } from '../../../components/common/hooks/useToast';
import Notice from '../../../components/common/Notice';
import { useCanStart } from '../../../components/jobs/useCanStart';
import { useReExtract } from '../../../components/text/useReExtract';
import Retake from './Retake';

type PageAdviceProps = { document: Document; page: Page };

/** What is wrong with a page's reading, if anything, and what to do about it. */
export default function PageAdvice({ document, page }: PageAdviceProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const reExtract = useReExtract(document);
  const canExtract = useCanStart(extractionJob, document.id);
  const [retakenPageId, setRetakenPageId] = useState<string | null>(null);
  const text = document.texts[page.id];
  const turn = turnToUpright(page, text);

  const setUpright = useAction(async () => {
    await dispatch(turnPage(document.id, page.id, turn));
    showToast('Page turned');
  }, 'Couldn’t turn the page.');

  const retake = { label: 'Retake', onPress: () => setRetakenPageId(page.id) };

  return (
    <>
      {isTextOutdated(page, text) && (
        <Notice
          kind="outdated"
          title="Outdated"
          message="The page was cropped or straightened after it was read."
          action={{ label: 'Re-extract', isDisabled: !canExtract, onPress: () => void reExtract([page]) }}
        />
      )}
      {isDoubtful(text) && (
        <Notice
          kind="warning"
          title="Hard to read"
          message={
            page.kind === 'image'
              ? 'Check the text, or retake the photo in good light.'
              : 'Check the text against the page before you study from it.'
          }
          action={page.kind === 'image' ? retake : undefined}
        />
      )}
      {turn !== 0 && (
        <Notice
          kind="info"
          message={turn === 180 ? 'This page is upside down.' : 'This page is sideways.'}
          action={{ label: 'Turn it', isDisabled: setUpright.isBusy, onPress: setUpright.run }}
        />
      )}
      {retakenPageId !== null && (
        <Retake documentId={document.id} pageId={retakenPageId} onClose={() => setRetakenPageId(null)} />
      )}
    </>
  );
}
