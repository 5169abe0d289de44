import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';

import type { Document } from '../../app/documents/records';
import { isOfOlderSummary } from '../../app/study/translations';
import { useIsOutdated } from '../../app/study/useIsOutdated';
import ChipRow from '../../components/common/ChipRow';
import ScreenBody from '../../components/common/ScreenBody';
import GenerateAgain from '../../components/study/GenerateAgain';
import Introduction from '../../components/study/Introduction';
import OutdatedNotice from '../../components/study/OutdatedNotice';
import { languageName } from '../../lib/languageNames';
import TranslationFields from './components/TranslationFields';
import TranslationReader from './components/TranslationReader';
import { useTranslationForm } from './hooks/useTranslationForm';

type TranslationTabProps = { document: Document };

export default function TranslationTab({ document }: TranslationTabProps): ReactElement {
  const { summary, translations } = document;
  const isOutdated = useIsOutdated(document.id);
  const form = useTranslationForm(document);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const shown = translations.find(({ id }) => id === chosenId) ?? translations.at(-1);

  async function handleGenerate(): Promise<boolean> {
    if (!(await form.generate())) return false;
    // The newest translation is shown from now on, so the one just asked for appears when it is ready.
    setChosenId(null);
    return true;
  }

  if (!shown) {
    return (
      <Introduction
        document={document}
        material="translation"
        icon={Languages}
        title="Translate this document"
        message="Each language is saved, so you can read it offline."
        onGenerate={handleGenerate}
      >
        <TranslationFields form={form} />
      </Introduction>
    );
  }

  const footer = (
    <GenerateAgain
      document={document}
      material="translation"
      label="New translation"
      onGenerate={handleGenerate}
    >
      <TranslationFields form={form} />
    </GenerateAgain>
  );
  const saved = translations.map(({ id, language }) => ({ value: id, label: languageName(language) }));

  return (
    <ScreenBody isScrollable={false} footer={footer}>
      <TranslationReader key={shown.id} translation={shown}>
        <ChipRow label="Saved translations" options={saved} value={shown.id} onChange={setChosenId} />
        {(isOutdated(shown) || isOfOlderSummary(shown, summary)) && (
          <OutdatedNotice material="translation" changedSource={isOutdated(shown) ? 'text' : 'summary'} />
        )}
      </TranslationReader>
    </ScreenBody>
  );
}
