import { useAppSelector } from '../core/hooks';
import { selectFullText } from '../text/fullText';
import { useTextHash } from '../text/useTextHash';

/** Tells whether the document's text has changed since a summary, translation or quiz was made. */
export function useIsOutdated(documentId: string): (material: { sourceHash: string }) => boolean {
  const hash = useTextHash(useAppSelector((state) => selectFullText(state, documentId).text));
  return ({ sourceHash }) => hash !== null && hash !== sourceHash;
}
