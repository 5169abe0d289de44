import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../app/core/hooks';
import type { Document } from '../../app/documents/records';
import { selectSettings } from '../../app/settings/settingsSlice';
import { summaryJob } from '../../app/study/summaryJob';
import { useStudyText } from '../../app/study/useStudyText';
import Card from '../../components/common/Card';
import { useConfirm } from '../../components/common/hooks/useConfirm';
import ScreenBody from '../../components/common/ScreenBody';
import JobButton from '../../components/jobs/JobButton';
import JobStatus from '../../components/jobs/JobStatus';
import ChoiceField from '../../components/study/ChoiceField';
import ExtractTextButton from '../../components/study/ExtractTextButton';
import ExtractTextFirst from '../../components/study/ExtractTextFirst';
import Introduction from '../../components/study/Introduction';
import OutdatedNotice from '../../components/study/OutdatedNotice';
import { SUMMARY_LENGTH_CHOICES } from '../../data/summaryLengths';
import SummaryCards from './components/SummaryCards';

type SummaryTabProps = { document: Document };

const REPLACE_QUESTION = {
  title: 'Replace the summary?',
  message: 'The new summary will take the place of this one.',
  confirmLabel: 'Replace',
};

export default function SummaryTab({ document }: SummaryTabProps): ReactElement {
  const { id: documentId, summary } = document;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { hasEnoughText, isOutdated } = useStudyText(documentId);
  const { defaultSummaryLength } = useAppSelector(selectSettings);
  const [length, setLength] = useState(summary?.length ?? defaultSummaryLength);
  const scroll = useRef<ScrollView>(null);

  if (!summary && !hasEnoughText) return <ExtractTextFirst documentId={documentId} product="summary" />;

  async function handleGenerate(): Promise<void> {
    if (summary && !(await confirm(REPLACE_QUESTION))) return;
    scroll.current?.scrollTo({ y: 0, animated: false });
    void dispatch(summaryJob.start(documentId, { length }));
  }

  const lengthField = (
    <ChoiceField label="Length" options={SUMMARY_LENGTH_CHOICES} value={length} onChange={setLength} />
  );
  const footer = hasEnoughText ? (
    <JobButton
      job={summaryJob}
      documentId={documentId}
      label={summary ? 'Regenerate' : 'Generate'}
      variant={summary ? 'secondary' : 'primary'}
      onPress={handleGenerate}
    />
  ) : (
    <ExtractTextButton documentId={documentId} />
  );

  return (
    <ScreenBody scrollRef={scroll} footer={footer}>
      <JobStatus job={summaryJob} documentId={documentId} activity="Summarising" />
      {summary ? (
        <>
          {isOutdated(summary) && <OutdatedNotice product="summary" />}
          {hasEnoughText && <Card>{lengthField}</Card>}
          <SummaryCards summary={summary} />
        </>
      ) : (
        <Introduction
          icon={Sparkles}
          title="Summarise this document"
          message="Its main ideas in a paragraph, and the key points to remember."
        >
          {lengthField}
        </Introduction>
      )}
    </ScreenBody>
  );
}
