import type { FlashListRef } from '@shopify/flash-list';
import Languages from 'lucide-react-native/icons/languages';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';

import type { Document } from '../../app/documents/records';
import { isOfOlderSummary, translationJob } from '../../app/study/translations';
import { useStudyText } from '../../app/study/useStudyText';
import Card from '../../components/common/Card';
import ChipRow from '../../components/common/ChipRow';
import ScreenBody from '../../components/common/ScreenBody';
import JobButton from '../../components/jobs/JobButton';
import JobStatus from '../../components/jobs/JobStatus';
import ExtractTextButton from '../../components/study/ExtractTextButton';
import ExtractTextFirst from '../../components/study/ExtractTextFirst';
import Introduction from '../../components/study/Introduction';
import NewMaterialButton from '../../components/study/NewMaterialButton';
import OutdatedNotice from '../../components/study/OutdatedNotice';
import { languageName } from '../../lib/languageNames';
import TranslationFields from './components/TranslationFields';
import TranslationReader from './components/TranslationReader';
import { useTranslationForm } from './hooks/useTranslationForm';

type TranslationTabProps = { document: Document };

export default function TranslationTab({ document }: TranslationTabProps): ReactElement {
  const { id: documentId, summary, translations } = document;
  const { hasEnoughText, isOutdated } = useStudyText(documentId);
  const form = useTranslationForm(document);
  const list = useRef<FlashListRef<string>>(null);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const shown = translations.find(({ id }) => id === chosenId) ?? translations.at(-1);

  const job = { job: translationJob, documentId };
  const status = <JobStatus {...job} activity="Translating" />;

  async function handleGenerate(): Promise<boolean> {
    if (!(await form.generate())) return false;
    // The newest translation is shown from now on, so the one just asked for appears when it is ready.
    setChosenId(null);
    list.current?.scrollToTop();
    return true;
  }

  if (!shown && !hasEnoughText) return <ExtractTextFirst documentId={documentId} product="translation" />;

  if (!shown) {
    return (
      <ScreenBody footer={<JobButton {...job} label="Generate" onPress={handleGenerate} />}>
        {status}
        <Introduction
          icon={Languages}
          title="Translate this document"
          message="Each language is saved, so you can read it offline."
        >
          <TranslationFields form={form} />
        </Introduction>
      </ScreenBody>
    );
  }

  const footer = hasEnoughText ? (
    <NewMaterialButton {...job} label="New translation" onGenerate={handleGenerate}>
      <TranslationFields form={form} />
    </NewMaterialButton>
  ) : (
    <ExtractTextButton documentId={documentId} />
  );
  const saved = translations.map(({ id, language }) => ({ value: id, label: languageName(language) }));

  return (
    <ScreenBody isScrollable={false} footer={footer}>
      <TranslationReader translation={shown} listRef={list}>
        {status}
        <Card>
          <ChipRow label="Saved translations" options={saved} value={shown.id} onChange={setChosenId} />
        </Card>
        {(isOutdated(shown) || isOfOlderSummary(shown, summary)) && (
          <OutdatedNotice product="translation" changedSource={isOutdated(shown) ? 'text' : 'summary'} />
        )}
      </TranslationReader>
    </ScreenBody>
  );
}
