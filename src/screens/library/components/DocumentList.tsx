import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../../../app/core/hooks';
import type { DocumentCard } from '../../../app/documents/cards';
import { selectCards } from '../../../app/documents/librarySlice';
import type { SearchResult } from '../../../app/search/rankResults';
import { useLibrarySearch } from '../../../app/search/useLibrarySearch';
import Button from '../../../components/common/Button';
import EmptyState from '../../../components/common/EmptyState';
import Loading from '../../../components/common/Loading';
import DocumentMenu from '../../../components/documents/DocumentMenu';
import { countOf } from '../../../lib/amounts';
import { useAppNavigation } from '../../../navigation/routes';
import { shadows, sizes, spacing } from '../../../styles/theme';
import { sortCards, type SortOrder } from '../logic/sortCards';
import LibraryCard from './LibraryCard';
import ListControls from './ListControls';
import ReviewCard from './ReviewCard';
import SearchField from './SearchField';
import UnfinishedScanCard from './UnfinishedScanCard';

type DocumentListProps = { onNew: () => void };

export default function DocumentList({ onNew }: DocumentListProps): ReactElement {
  const navigation = useAppNavigation();
  const buttonBottom = useSafeAreaInsets().bottom + spacing.gutter;
  const list = useRef<FlashListRef<SearchResult>>(null);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<SortOrder>('date');
  const [menuCard, setMenuCard] = useState<DocumentCard | null>(null);
  const cards = useAppSelector(selectCards);
  const sortedCards = useMemo(() => sortCards(cards, order), [cards, order]);
  const { results, isSearching } = useLibrarySearch(sortedCards, query);
  const hasQuery = query.trim() !== '';

  function handleQueryChange(typed: string): void {
    setQuery(typed);
    list.current?.scrollToTop({ animated: false });
  }

  function handleOpen(documentId: string, foundPageId: string | undefined): void {
    Keyboard.dismiss();
    if (foundPageId === undefined) navigation.navigate('Document', { documentId });
    else navigation.navigate('Document', { documentId, tab: 'text', pageId: foundPageId, query });
  }

  function renderCard({ item: { card, textMatch } }: ListRenderItemInfo<SearchResult>): ReactElement {
    return (
      <View style={styles.row}>
        <LibraryCard
          card={card}
          textMatch={textMatch}
          onOpen={(pageId) => handleOpen(card.id, pageId)}
          onOpenMenu={() => setMenuCard(card)}
        />
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      {!hasQuery && <UnfinishedScanCard />}
      {!hasQuery && <ReviewCard />}
      <ListControls
        order={order}
        status={isSearching ? 'Searching…' : countOf(results.length, hasQuery ? 'result' : 'document')}
        onOrderChange={setOrder}
      />
    </View>
  );

  return (
    <View style={styles.fill}>
      <SearchField query={query} onChange={handleQueryChange} />
      {results.length > 0 && (
        <FlashList
          ref={list}
          data={results}
          keyExtractor={({ card }) => card.id}
          renderItem={renderCard}
          ListHeaderComponent={header}
          // By default the list holds its place, which would hide a new or re-sorted card above the top.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: buttonBottom + sizes.button }}
        />
      )}
      {results.length === 0 && isSearching && <Loading label="Searching…" />}
      {results.length === 0 && !isSearching && (
        <EmptyState
          icon={SearchX}
          title="No matches"
          message="Search looks in titles and extracted text. Try fewer or different words."
        />
      )}
      {!hasQuery && (
        <Button
          label="New"
          icon={Plus}
          onPress={onNew}
          style={[styles.newButton, { bottom: buttonBottom }]}
        />
      )}
      <DocumentMenu document={menuCard} onClose={() => setMenuCard(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    gap: spacing.cardGap,
    padding: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.cardGap,
  },
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
  newButton: {
    ...shadows.floating,
    position: 'absolute',
    end: spacing.gutter,
    paddingHorizontal: spacing.xxl,
  },
});
