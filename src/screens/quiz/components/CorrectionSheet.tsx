import type { ReactElement } from 'react';

import type { AskedQuestion } from '../../../app/study/askedQuestions';
import Button from '../../../components/common/Button';
import ErrorText from '../../../components/common/ErrorText';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import TextField from '../../../components/common/TextField';
import { useCorrection } from '../hooks/useCorrection';
import OptionField from './OptionField';

type CorrectionSheetProps = { title: string; question: AskedQuestion; onClose: () => void };

/** About as many as fit on one line of a small phone. */
const LINE_CHARACTERS = 26;

export default function CorrectionSheet({ title, question, onClose }: CorrectionSheetProps): ReactElement {
  const { draft, problems, change, save, cancel } = useCorrection(question, onClose);

  function handleOptionChange(changedIndex: number, text: string): void {
    change({ options: draft.options.map((option, index) => (index === changedIndex ? text : option)) });
  }

  // Above a keyboard only two answers are in view, so their error is pinned to the button that it disables.
  const footer = (
    <>
      {problems?.options && <ErrorText>{problems.options[0]}</ErrorText>}
      <Button label="Save" isBusy={save.isBusy} isDisabled={problems !== null} onPress={save.run} />
    </>
  );

  return (
    <Sheet title={title} onClose={cancel.run} footer={footer}>
      <TextField
        label="Question"
        multiline
        value={draft.prompt}
        error={problems?.prompt?.[0]}
        onChangeText={(prompt) => change({ prompt })}
      />
      <Text variant="label" tone="supporting">
        Answers, with the correct one ticked
      </Text>
      {draft.options.map((option, index) => (
        <OptionField
          key={index}
          index={index}
          text={option}
          isMultiline={question.options[index].length > LINE_CHARACTERS}
          isCorrect={index === draft.answerIndex}
          onChangeText={(text) => handleOptionChange(index, text)}
          onMarkCorrect={() => change({ answerIndex: index })}
        />
      ))}
      <TextField
        label="Explanation"
        multiline
        value={draft.explanation}
        onChangeText={(explanation) => change({ explanation })}
      />
    </Sheet>
  );
}
