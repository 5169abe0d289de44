import { MAX_LANGUAGE_CHARACTERS } from '@dogear/contract';
import type { ReactElement } from 'react';

import TextField from '../../../components/common/TextField';
import ChoiceField from '../../../components/study/ChoiceField';
import PickerField from '../../../components/study/PickerField';
import type { TranslationForm } from '../hooks/useTranslationForm';

type TranslationFieldsProps = { form: TranslationForm };

export default function TranslationFields({ form }: TranslationFieldsProps): ReactElement {
  return (
    <>
      <ChoiceField label="Source" {...form.source} />
      <PickerField label="Translate into" {...form.pickedLanguage} />
      <TextField
        label="Or another language"
        placeholder="Such as Italian or Wolof"
        maxLength={MAX_LANGUAGE_CHARACTERS}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        {...form.typedLanguage}
      />
    </>
  );
}
