import { areSameEdits, type PageEdits } from '../../../imaging/edits';

const MAX_UNDO_STEPS = 20;

export type History = {
  earlier: PageEdits[];
  committed: PageEdits;
  /** Runs ahead of `committed` while a slider moves or text is typed, all of which becomes one step. */
  shown: PageEdits;
};

export function startHistory(edits: PageEdits): History {
  return { earlier: [], committed: edits, shown: edits };
}

export function commitEdits({ earlier, committed }: History, edits: PageEdits): History {
  const steps = areSameEdits(edits, committed) ? earlier : [...earlier, committed];
  return { earlier: steps.slice(-MAX_UNDO_STEPS), committed: edits, shown: edits };
}

export function undoEdits(history: History): History {
  const { earlier, committed } = commitEdits(history, history.shown);
  const previous = earlier.at(-1) ?? committed;
  return { earlier: earlier.slice(0, -1), committed: previous, shown: previous };
}

export function canUndo({ earlier, committed, shown }: History): boolean {
  return earlier.length > 0 || shown !== committed;
}
