import { useState } from 'react';
import { useWindowDimensions, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import type { Page } from '../../../app/documents/records';
import { layOutGrid, pagesNearScreen, type GridLayout, type PageRange } from '../logic/gridLayout';

type GridWindow = {
  layout: GridLayout;
  /** The pages that get a picture and buttons. */
  drawn: PageRange;
  /** How many pages, from the first, get a cell at all. */
  mountedCount: number;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

const PAGES_PER_BATCH = 16;

/**
 * The sortable grid mounts every cell that it is given. So a long document gives it cells a batch ahead of
 * the scrolling, and fills only those near the screen.
 */
export function useGridWindow(pages: Page[], isDragging: boolean): GridWindow {
  const screen = useWindowDimensions();
  const [topRow, setTopRow] = useState(0);
  const [mountedCount, setMountedCount] = useState(0);

  const layout = layOutGrid(pages, screen.width);
  const drawn = pagesNearScreen(topRow, layout.rowPitch, screen.height);
  const needsBatch = drawn.end + PAGES_PER_BATCH > mountedCount;
  // New cells would reset the order that a drag has reached.
  if (needsBatch && !isDragging) setMountedCount(drawn.end + 2 * PAGES_PER_BATCH);

  return {
    layout,
    drawn,
    mountedCount,
    onScroll: ({ nativeEvent }) => setTopRow(Math.floor(nativeEvent.contentOffset.y / layout.rowPitch)),
  };
}
