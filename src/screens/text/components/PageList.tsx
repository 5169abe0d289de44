import { FlashList } from '@shopify/flash-list';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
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

type PageListProps = { document: Document; openingPageId?: string; focusedPageId?: string; query?: string };

/** Many unread pages fit on the screen. Without a limit, their rows would stay mounted once they are full. */
const MAX_SPARE_ROWS = 3;

/** Both views have a row for each page, so that only the pages near the screen are laid out. */
export default function PageList({
  document,
  openingPageId,
  focusedPageId,
  query = '',
}: PageListProps): ReactElement {
  const { pages, texts } = document;
  const proposedPages = pages.filter(({ id }) => hasProposal(texts[id]));
  const [chosenView, setChosenView] = useState<TextView>('pages');
  const view = proposedPages.length > 0 ? 'pages' : chosenView;

  const [openingIndex] = useState(() => pages.findIndex(({ id }) => id === openingPageId));

  const focusedText = focusedPageId && query ? shownText(texts[focusedPageId]) : '';
  const matches = useMemo(() => findMatches(focusedText, parseQuery(query)), [focusedText, query]);

  function renderPage({ item: page, index }: ListRenderItemInfo<Page>): ReactElement {
    const marks = page.id === focusedPageId ? matches : undefined;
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
        hasOwnButtons={proposedPages.length > 1}
      />
    );
  }

  return (
    <FlashList
      data={pages}
      keyExtractor={({ id }) => id}
      renderItem={renderPage}
      maxItemsInRecyclePool={MAX_SPARE_ROWS}
      initialScrollIndex={openingIndex > 0 ? openingIndex : undefined}
      ListHeaderComponent={
        <ListHeader
          document={document}
          view={view}
          canChangeView={proposedPages.length === 0}
          onViewChange={setChosenView}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
