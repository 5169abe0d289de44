import { useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import { useServices } from '../../../app/core/services';
import type { Document } from '../../../app/documents/records';
import { selectSettings } from '../../../app/settings/settingsSlice';
import type { Translation } from '../../../app/study/studyRecords';
import { translationJob } from '../../../app/study/translations';
import type { ChoiceProps } from '../../../components/common/choice';
import { useConfirm } from '../../../components/common/hooks/useConfirm';
import { isSameLanguage, languageChoices, languageName, toLanguage } from '../../../lib/languageNames';

export type TranslationForm = {
  source: ChoiceProps<Translation['sourceKind']>;
  pickedLanguage: ChoiceProps<string> & { value: string };
  /** Takes the place of the picked language. */
  typedLanguage: { value: string; onChangeText: (text: string) => void };
  /** Says whether the translation was started. */
  generate: () => Promise<boolean>;
};

export function useTranslationForm({ id, summary, translations }: Document): TranslationForm {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const deviceLanguage = toLanguage(useServices().system.locale().languageTag);
  const defaultLanguage = toLanguage(useAppSelector(selectSettings).defaultLanguage ?? deviceLanguage);
  const [sourceKind, setSourceKind] = useState<Translation['sourceKind']>('text');
  const [picked, setPicked] = useState(defaultLanguage);
  const [typed, setTyped] = useState('');
  const language = toLanguage(typed) || picked;

  async function mayReplace(): Promise<boolean> {
    const saved = translations.find((translation) => isSameLanguage(translation.language, language));
    if (!saved) return true;
    return confirm({
      title: `Replace the ${languageName(saved.language)} translation?`,
      message: 'A document keeps one translation for each language.',
      confirmLabel: 'Replace',
    });
  }

  async function generate(): Promise<boolean> {
    if (!(await mayReplace())) return false;
    void dispatch(translationJob.start(id, { sourceKind, language }));
    handlePick(language);
    return true;
  }

  function handlePick(chosen: string): void {
    setPicked(chosen);
    setTyped('');
  }

  return {
    source: {
      options: [
        { value: 'text', label: 'Text' },
        { value: 'summary', label: 'Summary', isDisabled: summary === null },
      ],
      value: sourceKind,
      onChange: setSourceKind,
    },
    pickedLanguage: {
      options: languageChoices(
        deviceLanguage,
        defaultLanguage,
        ...translations.map((saved) => saved.language),
        language,
      ),
      value: language,
      onChange: handlePick,
    },
    typedLanguage: { value: typed, onChangeText: setTyped },
    generate,
  };
}
