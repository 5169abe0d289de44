import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Document, Page } from '../../../app/documents/records';
import { parseQuery } from '../../../app/search/query';
import { findMatches } from '../../../app/search/snippets';
import { hasProposal, shownText } from '../../../app/text/textRecords';
import { spacing } from '../../../styles/theme';
import ListHeader from './ListHeader';
import type { TextView } from './ListHeader';
import PageCard from './PageCard';
import WholeTextPart from './WholeTextPart';

type PageListProps = {
  document: Document;
  openingPageId?: string;
  /** What to mark on the opening page. */
  query?: string;
  onShowPage: (pageId: string) => void;
};

/** Many unread pages fit on the screen. Without a limit, their rows would stay mounted once they are full. */
const MAX_SPARE_ROWS = 3;
/** How much of a page's text even a small phone shows without scrolling. */
const ALWAYS_IN_VIEW = 200;
/** A few lines, so that a match is read in its sentence. */
const ROOM_ABOVE_MATCH = 96;

/** Both views have a row for each page, so that only the pages near the screen are laid out. */
export default function PageList({
  document,
  openingPageId,
  query = '',
  onShowPage,
}: PageListProps): ReactElement {
  const { pages, texts } = document;
  const proposedPages = pages.filter(({ id }) => hasProposal(texts[id]));
  const [chosenView, setChosenView] = useState<TextView>('pages');
  const view = proposedPages.length > 0 ? 'pages' : chosenView;

  const [openingIndex] = useState(() => pages.findIndex(({ id }) => id === openingPageId));
  const searchedText = openingPageId && query ? shownText(texts[openingPageId]) : '';
  const matches = useMemo(() => findMatches(searchedText, parseQuery(query)), [searchedText, query]);

  const list = useRef<FlashListRef<Page>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [matchTop, setMatchTop] = useState<number | null>(null);

  useEffect(() => {
    if (!isLoaded || matchTop === null || matchTop < ALWAYS_IN_VIEW) return;
    void list.current?.scrollToIndex({ index: openingIndex, viewOffset: matchTop - ROOM_ABOVE_MATCH });
  }, [isLoaded, matchTop, openingIndex]);

  function renderPage({ item: page, index }: ListRenderItemInfo<Page>): ReactElement {
    const marks = page.id === openingPageId ? matches : undefined;
    return view === 'whole' ? (
      <WholeTextPart
        text={shownText(texts[page.id])}
        marks={marks}
        isFirst={index === 0}
        isLast={index === pages.length - 1}
      />
    ) : (
      <PageCard
        document={document}
        page={page}
        pageNumber={index + 1}
        marks={marks}
        // Only the first time, or an edit would pull the list back to the match.
        onFirstMarkLayout={(top) => setMatchTop((known) => known ?? top)}
        hasOwnButtons={proposedPages.length > 1}
      />
    );
  }

  return (
    <FlashList
      ref={list}
      data={pages}
      keyExtractor={({ id }) => id}
      renderItem={renderPage}
      maxItemsInRecyclePool={MAX_SPARE_ROWS}
      initialScrollIndex={openingIndex > 0 ? openingIndex : undefined}
      onLoad={() => setIsLoaded(true)}
      ListHeaderComponent={
        <ListHeader
          document={document}
          view={view}
          canChangeView={proposedPages.length === 0}
          onViewChange={setChosenView}
          onShowPage={onShowPage}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
