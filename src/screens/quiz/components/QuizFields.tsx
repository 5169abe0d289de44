import { fewestQuestionsFor, QUESTION_COUNTS, questionTypeSchema } from '@dogear/contract';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../../app/core/hooks';
import type { Document } from '../../../app/documents/records';
import type { QuizOrder } from '../../../app/study/quizJob';
import { generatedSource } from '../../../app/study/sources';
import { selectFullText } from '../../../app/text/fullText';
import Notice from '../../../components/common/Notice';
import ChoiceField from '../../../components/study/ChoiceField';
import { languageName } from '../../../lib/languageNames';
import { TYPE_NAMES } from '../logic/quizLabels';
import LongSourceNote from './LongSourceNote';

type QuizFieldsProps = {
  document: Document;
  order: QuizOrder;
  onChange: (change: Partial<QuizOrder>) => void;
};

const COUNT_CHOICES = QUESTION_COUNTS.map((value) => ({ value, label: String(value) }));
const TYPE_CHOICES = questionTypeSchema.options.map((value) => ({ value, label: TYPE_NAMES[value] }));

export default function QuizFields({ document, order, onChange }: QuizFieldsProps): ReactElement {
  const { summary, translations } = document;
  const fullText = useAppSelector((state) => selectFullText(state, document.id));
  const source = generatedSource(document, order.sourceKind, order.language) ?? fullText;
  const isShort = fewestQuestionsFor({ text: source.text, count: order.count }) < order.count;

  function handleSourceChange(sourceKind: QuizOrder['sourceKind']): void {
    onChange({ sourceKind, language: sourceKind === 'translation' ? translations[0].language : null });
  }

  return (
    <>
      <ChoiceField
        label="Source"
        options={[
          { value: 'text', label: 'Text' },
          { value: 'summary', label: 'Summary', isDisabled: summary === null },
          { value: 'translation', label: 'Translation', isDisabled: translations.length === 0 },
        ]}
        value={order.sourceKind}
        onChange={handleSourceChange}
      />
      {order.language !== null && (
        <ChoiceField
          label="Language"
          options={translations.map(({ language }) => ({ value: language, label: languageName(language) }))}
          value={order.language}
          onChange={(language) => onChange({ language })}
        />
      )}
      <LongSourceNote source={source} order={order} onChange={onChange} />
      <ChoiceField
        label="Questions"
        options={COUNT_CHOICES}
        value={order.count}
        onChange={(count) => onChange({ count })}
      />
      {isShort && (
        <Notice
          kind="info"
          message={`This ${order.sourceKind} is short, so you may get fewer than ${order.count}.`}
        />
      )}
      <ChoiceField
        label="Type"
        options={TYPE_CHOICES}
        value={order.type}
        onChange={(type) => onChange({ type })}
      />
    </>
  );
}
