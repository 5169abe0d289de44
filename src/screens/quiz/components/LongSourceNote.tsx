import { MAX_REQUEST_CHARACTERS, MIN_STUDY_CHARACTERS } from '@dogear/contract';
import type { ReactElement } from 'react';

import { excerptOf } from '../../../app/study/quizExcerpt';
import type { QuizOrder } from '../../../app/study/quizJob';
import type { FullText } from '../../../app/text/fullText';
import Notice from '../../../components/common/Notice';
import PickerField from '../../../components/study/PickerField';
import { describePages } from '../logic/quizLabels';

type LongSourceNoteProps = {
  source: FullText;
  order: QuizOrder;
  onChange: (change: Partial<QuizOrder>) => void;
};

const LIMIT_NOTE = `The quiz uses the first ${MAX_REQUEST_CHARACTERS.toLocaleString('en')} characters`;

/** Says how much of a long source the quiz will cover, and offers a later page to start from. */
export default function LongSourceNote({
  source,
  order,
  onChange,
}: LongSourceNoteProps): ReactElement | null {
  if (source.text.length <= MAX_REQUEST_CHARACTERS) return null;

  const { pageRange } = excerptOf(source, order.firstPageId);
  if (!pageRange) return <Notice kind="info" message={`${LIMIT_NOTE}.`} />;

  const firstPages = source.pages
    .filter(({ start }) => source.text.length - start >= MIN_STUDY_CHARACTERS)
    .map(({ pageId, pageNumber }) => ({ value: pageId, label: `Page ${pageNumber}` }));
  return (
    <>
      <PickerField
        label="Start from"
        options={firstPages}
        value={order.firstPageId ?? firstPages[0].value}
        onChange={(firstPageId) => onChange({ firstPageId })}
      />
      <Notice kind="info" message={`${LIMIT_NOTE} from there: ${describePages(pageRange)}.`} />
    </>
  );
}
