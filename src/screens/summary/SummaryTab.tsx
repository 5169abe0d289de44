import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../app/core/hooks';
import type { Document } from '../../app/documents/records';
import { selectSettings } from '../../app/settings/settingsSlice';
import { summaryJob } from '../../app/study/summaryJob';
import { useIsOutdated } from '../../app/study/useIsOutdated';
import ScreenBody from '../../components/common/ScreenBody';
import Text from '../../components/common/Text';
import ChoiceField from '../../components/study/ChoiceField';
import GenerateAgain from '../../components/study/GenerateAgain';
import Introduction from '../../components/study/Introduction';
import OutdatedNotice from '../../components/study/OutdatedNotice';
import { SUMMARY_LENGTH_CHOICES } from '../../data/summaryLengths';
import SummaryCards from './components/SummaryCards';

type SummaryTabProps = { document: Document };

export default function SummaryTab({ document }: SummaryTabProps): ReactElement {
  const { id: documentId, summary } = document;
  const dispatch = useAppDispatch();
  const isOutdated = useIsOutdated(documentId);
  const { defaultSummaryLength } = useAppSelector(selectSettings);
  const [length, setLength] = useState(summary?.length ?? defaultSummaryLength);

  function handleGenerate(): boolean {
    void dispatch(summaryJob.start(documentId, { length }));
    return true;
  }

  const lengthField = (
    <ChoiceField label="Length" options={SUMMARY_LENGTH_CHOICES} value={length} onChange={setLength} />
  );

  if (!summary) {
    return (
      <Introduction
        document={document}
        material="summary"
        icon={Sparkles}
        title="Summarise this document"
        message="Its main ideas in a paragraph, and the key points to remember."
        onGenerate={handleGenerate}
      >
        {lengthField}
      </Introduction>
    );
  }

  const footer = (
    <GenerateAgain
      document={document}
      material="summary"
      label="Regenerate"
      icon={RefreshCw}
      sheetTitle="Replace the summary?"
      confirmLabel="Replace"
      onGenerate={handleGenerate}
    >
      <Text tone="supporting">This one stays until the new one is ready.</Text>
      {lengthField}
    </GenerateAgain>
  );

  return (
    // The key starts a new summary at the top.
    <ScreenBody key={summary.id} footer={footer}>
      {isOutdated(summary) && <OutdatedNotice material="summary" />}
      <SummaryCards summary={summary} />
    </ScreenBody>
  );
}
