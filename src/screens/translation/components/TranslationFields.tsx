import { MAX_LANGUAGE_CHARACTERS } from '@dogear/contract';
import type { ReactElement } from 'react';

import PickerRow from '../../../components/common/PickerRow';
import TextField from '../../../components/common/TextField';
import ChoiceField from '../../../components/study/ChoiceField';
import type { TranslationForm } from '../hooks/useTranslationForm';

type TranslationFieldsProps = { form: TranslationForm };

export default function TranslationFields({ form }: TranslationFieldsProps): ReactElement {
  return (
    <>
      <ChoiceField label="Source" {...form.source} />
      <PickerRow label="Language" {...form.pickedLanguage} />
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
