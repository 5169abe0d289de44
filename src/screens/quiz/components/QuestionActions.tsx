import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import type { AskedQuestion } from '../../../app/study/askedQuestions';
import { deleteQuestion } from '../../../app/study/quizzes';
import IconButton from '../../../components/common/IconButton';
import DeleteButton from '../../../components/study/DeleteButton';
import CorrectionSheet from './CorrectionSheet';

type QuestionActionsProps = { number: number; question: AskedQuestion };

export default function QuestionActions({ number, question }: QuestionActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const editLabel = `Edit question ${number}`;

  return (
    <>
      <IconButton icon={Pencil} label={editLabel} tone="supporting" onPress={() => setIsEditing(true)} />
      <DeleteButton
        label={`Delete question ${number}`}
        consequence="It leaves the quiz and your review. Earlier attempts keep their scores."
        onDelete={() => dispatch(deleteQuestion(question))}
      />
      {isEditing && (
        <CorrectionSheet title={editLabel} question={question} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
