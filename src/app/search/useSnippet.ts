import { useEffect, useState } from 'react';

import { ignoreFailure } from '../../lib/errors';
import { useAppDispatch } from '../core/hooks';
import { readSnippet, type Snippet, type TextMatch } from './searchTexts';

/** The marked words around a match. They are read when its row is shown, and are null until then. */
export function useSnippet(match: TextMatch | null): Snippet | null {
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{ match: TextMatch; snippet: Snippet | null } | null>(null);

  useEffect(() => {
    if (!match) return;
    let isCurrent = true;
    dispatch(readSnippet(match)).then((snippet) => isCurrent && setLoaded({ match, snippet }), ignoreFailure);
    return () => {
      isCurrent = false;
    };
  }, [dispatch, match]);

  // A list reuses its rows, so what was loaded last may belong to another document.
  const isSamePage =
    loaded?.match.documentId === match?.documentId && loaded?.match.pageIndex === match?.pageIndex;
  return loaded && isSamePage ? loaded.snippet : null;
}
