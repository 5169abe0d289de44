import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';

import type { Document, Page } from '../../../app/documents/records';
import { usePageActions } from '../../../components/documents/usePageActions';
import { colors, radii, shadows, spacing } from '../../../styles/theme';
import { useGridWindow } from '../hooks/useGridWindow';
import { usePageDrag } from '../hooks/usePageDrag';
import { COLUMNS, GRID_GAP } from '../logic/gridLayout';
import PageCell from './PageCell';
import PageMenu from './PageMenu';

type PageGridProps = { document: Document; header: ReactNode };

/** Long enough that a slow tap still opens the page. */
const HOLD_TO_DRAG_MS = 300;

const idOf = (page: Page): string => page.id;

export default function PageGrid({ document, header }: PageGridProps): ReactElement {
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const { editAction } = usePageActions(document);
  const { draggedId, gridKey, onDragStart, onDragEnd, onSettled } = usePageDrag(document.id);
  const { layout, drawn, mountedCount, onScroll } = useGridWindow(document.pages, draggedId !== null);
  const [menuPage, setMenuPage] = useState<Page | null>(null);
  const mountedPages = useMemo(() => document.pages.slice(0, mountedCount), [document.pages, mountedCount]);

  function renderCell({ item: page, index }: SortableGridRenderItemInfo<Page>): ReactElement {
    const isDrawn = (index >= drawn.start && index < drawn.end) || page.id === draggedId;
    return (
      <View style={[styles.cell, { height: layout.cellHeight }]}>
        {isDrawn && (
          <PageCell
            documentId={document.id}
            page={page}
            pageNumber={index + 1}
            pictureSize={layout.picture}
            isDragged={page.id === draggedId}
            editAction={editAction(page)}
            onOpenMenu={() => setMenuPage(page)}
          />
        )}
      </View>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollView}
      testID="page-grid"
      onScroll={onScroll}
      contentContainerStyle={styles.content}
    >
      {header}
      <View style={{ height: layout.height }}>
        <Sortable.Grid
          key={gridKey}
          data={mountedPages}
          keyExtractor={idOf}
          renderItem={renderCell}
          columns={COLUMNS}
          columnGap={GRID_GAP}
          rowGap={GRID_GAP}
          scrollableRef={scrollView}
          dragActivationDelay={HOLD_TO_DRAG_MS}
          enableActiveItemSnap={false}
          activeItemScale={1.04}
          inactiveItemOpacity={1}
          itemEntering={null}
          itemExiting={null}
          onDragStart={onDragStart}
          onDragEnd={onDragEnd}
          onActiveItemDropped={onSettled}
        />
      </View>
      <PageMenu document={document} page={menuPage} onClose={() => setMenuPage(null)} />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  cell: { ...shadows.faint, borderRadius: radii.lg, backgroundColor: colors.card },
});
