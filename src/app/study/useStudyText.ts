import { useAppSelector } from '../core/hooks';
import { selectFullText } from '../text/fullText';
import type { FullText } from '../text/fullText';
import { useTextHash } from '../text/useTextHash';
import { isEnoughToStudy } from './sources';

type StudyText = {
  fullText: FullText;
  hasEnoughText: boolean;
  /** Whether the text has changed since this summary, translation or quiz was made. */
  isOutdated: (material: { sourceHash: string }) => boolean;
};

export function useStudyText(documentId: string): StudyText {
  const fullText = useAppSelector((state) => selectFullText(state, documentId));
  const hash = useTextHash(fullText.text);
  return {
    fullText,
    hasEnoughText: isEnoughToStudy(fullText.text),
    isOutdated: ({ sourceHash }) => hash !== null && hash !== sourceHash,
  };
}
