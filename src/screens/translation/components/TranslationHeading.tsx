import type { ReactElement } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import type { Translation } from '../../../app/study/studyRecords';
import { deleteTranslation } from '../../../app/study/translations';
import CardHeading from '../../../components/study/CardHeading';
import CopyButton from '../../../components/study/CopyButton';
import DeleteButton from '../../../components/study/DeleteButton';
import { formatDay } from '../../../lib/formatDates';
import { languageName } from '../../../lib/languageNames';

type TranslationHeadingProps = { translation: Translation };

export default function TranslationHeading({ translation }: TranslationHeadingProps): ReactElement {
  const { id, documentId, language, sourceKind, text, createdAt } = translation;
  const dispatch = useAppDispatch();
  const title = `${languageName(language)} translation`;

  return (
    <CardHeading title={title} caption={`From the ${sourceKind} · ${formatDay(createdAt)}`}>
      <CopyButton label="Copy translation" text={text} />
      <DeleteButton
        label={`Delete ${title}`}
        consequence="Quizzes made from it will stay."
        onDelete={() => dispatch(deleteTranslation(documentId, id))}
      />
    </CardHeading>
  );
}
