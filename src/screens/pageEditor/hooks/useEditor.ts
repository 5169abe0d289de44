import { useState } from 'react';

import type { ImagePage } from '../../../app/documents/records';
import { withGeometry, type Measures } from '../../../imaging/changeGeometry';
import type { Overlay, PageEdits, PageGeometry } from '../../../imaging/edits';
import type { Typesetter } from '../../../imaging/overlays/typesetter';
import { pageSize } from '../../../imaging/pageSize';
import type { Size } from '../../../lib/geometry';
import { canUndo, commitEdits, startHistory, undoEdits } from '../logic/history';

/** `typing` is the text tool with the keyboard open. */
type Tool = 'straighten' | 'crop' | 'filters' | 'text' | 'typing' | 'signature';

type Change = (edits: PageEdits) => PageEdits;

/** The state that all tools share. */
export type Editor = {
  page: ImagePage;
  measures: Measures;
  edits: PageEdits;
  /** The finished page, in pixels of its source. */
  size: Size;
  tool: Tool;
  selected: Overlay | undefined;
  /** Whether overlays can be dragged, and the page zoomed. */
  canArrange: boolean;
  canUndo: boolean;
  chooseTool: (tool: Tool, selectedId?: string) => void;
  /** Shows a change without making it an undo step yet. */
  preview: (change: Change) => void;
  commit: (change: Change) => void;
  commitGeometry: (change: (geometry: PageGeometry) => PageGeometry) => void;
  undo: () => void;
};

export function useEditor(page: ImagePage, typesetter: Typesetter): Editor {
  const [history, setHistory] = useState(() => startHistory(page.edits));
  const [choice, setChoice] = useState<{ tool: Tool; selectedId?: string }>({ tool: 'filters' });
  const measures = { sourceSize: page.sourceSize, typesetter };
  const selected = history.shown.overlays.find(({ id }) => id === choice.selectedId);
  // Undo can take away the text that is being typed.
  const tool = choice.tool === 'typing' && !selected ? 'text' : choice.tool;

  function commit(change: Change): void {
    setHistory((latest) => commitEdits(latest, change(latest.shown)));
  }

  return {
    page,
    measures,
    edits: history.shown,
    size: pageSize(page.sourceSize, history.shown),
    tool,
    selected,
    canArrange: tool === 'filters' || tool === 'text' || tool === 'signature',
    canUndo: canUndo(history),
    chooseTool: (tool, selectedId) => setChoice({ tool, selectedId }),
    preview: (change) => setHistory((latest) => ({ ...latest, shown: change(latest.shown) })),
    commit,
    commitGeometry: (change) => commit((edits) => withGeometry(edits, change(edits), measures)),
    undo: () => setHistory(undoEdits),
  };
}
