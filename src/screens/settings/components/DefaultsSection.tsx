import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import { useServices } from '../../../app/core/services';
import { selectSettings, settingsChanged } from '../../../app/settings/settingsSlice';
import Notice from '../../../components/common/Notice';
import PickerRow from '../../../components/common/PickerRow';
import RowGroup from '../../../components/common/RowGroup';
import { LANGUAGES } from '../../../data/languages';
import { SUMMARY_LENGTH_CHOICES } from '../../../data/summaryLengths';
import { languageName, toLanguage } from '../../../lib/languageNames';

export default function DefaultsSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { defaultLanguage, defaultSummaryLength, saveError } = useAppSelector(selectSettings);
  const phoneLanguage = toLanguage(useServices().system.locale().languageTag);
  const language = defaultLanguage ?? phoneLanguage;

  function handleLanguageChange(chosen: string): void {
    // Choosing the phone's language goes back to following the phone.
    dispatch(settingsChanged({ defaultLanguage: chosen === phoneLanguage ? null : chosen }));
  }

  return (
    <>
      {saveError !== null && (
        <Notice
          kind="error"
          message={saveError}
          action={{ label: 'Retry', onPress: () => dispatch(settingsChanged({})) }}
        />
      )}
      <RowGroup title="Defaults">
        <PickerRow
          icon={Languages}
          label="Translation language"
          options={choicesWith(phoneLanguage, language)}
          value={language}
          onChange={handleLanguageChange}
        />
        <PickerRow
          icon={ListChecks}
          label="Summary length"
          options={SUMMARY_LENGTH_CHOICES}
          value={defaultSummaryLength}
          onChange={(chosen) => dispatch(settingsChanged({ defaultSummaryLength: chosen }))}
        />
      </RowGroup>
    </>
  );
}

/** Every language that we know by name, and these too. */
function choicesWith(...others: string[]): { value: string; label: string }[] {
  const languages = new Set([...LANGUAGES.map(({ code }) => code), ...others]);
  return [...languages].map((value) => ({ value, label: languageName(value) }));
}
