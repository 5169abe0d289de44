import { useEffect, useMemo, useState } from 'react';

import { ignoreFailure } from '../../lib/errors';
import { useAppDispatch } from '../core/hooks';
import type { DocumentCard } from '../documents/cards';
import { parseQuery } from './query';
import { rankResults, type SearchResult } from './rankResults';
import { searchTexts, type TextMatch } from './searchTexts';

type LibrarySearch = {
  /** Every card while nothing is typed. */
  results: SearchResult[];
  /** More results may still come, so it is too early to say that there are none. */
  isSearching: boolean;
};

type Found = { phrase: string; matches: TextMatch[]; isComplete: boolean };

/** A single letter is on every page. */
const MIN_TEXT_QUERY_LENGTH = 2;

/** Searches the titles at once and the texts in the background. `cards` must keep its identity between renders. */
export function useLibrarySearch(cards: readonly DocumentCard[], typed: string): LibrarySearch {
  const dispatch = useAppDispatch();
  const query = useMemo(() => parseQuery(typed), [typed]);
  const looksInside = query.phrase.length >= MIN_TEXT_QUERY_LENGTH;
  const [found, setFound] = useState<Found>({ phrase: '', matches: [], isComplete: true });

  useEffect(() => {
    if (!looksInside) return;
    const controller = new AbortController();
    const { signal } = controller;
    function show(matches: TextMatch[], isComplete = false): void {
      if (!signal.aborted) setFound({ phrase: query.phrase, matches, isComplete });
    }
    dispatch((_dispatch, _getState, records) =>
      searchTexts(records, { cards, query, signal, onProgress: show }),
    ).then((matches) => show(matches, true), ignoreFailure);
    return () => controller.abort();
  }, [dispatch, cards, query, looksInside]);

  const results = useMemo(() => {
    // While a word is being typed, its earlier matches stay, or the list would blink at every letter.
    const isSameSearch = query.phrase.startsWith(found.phrase) || found.phrase.startsWith(query.phrase);
    return rankResults(cards, query, looksInside && isSameSearch ? found.matches : []);
  }, [cards, query, looksInside, found]);

  return { results, isSearching: looksInside && !(found.phrase === query.phrase && found.isComplete) };
}
