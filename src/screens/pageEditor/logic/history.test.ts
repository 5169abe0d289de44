import { NO_EDITS } from '../../../imaging/edits';
import { canUndo, commitEdits, startHistory, undoEdits } from './history';

const withBrightness = (brightness: number) => ({ ...NO_EDITS, brightness });

test('Undo goes back 20 steps and no further', () => {
  let history = startHistory(NO_EDITS);
  for (let step = 1; step <= 25; step++) history = commitEdits(history, withBrightness(step));

  while (canUndo(history)) history = undoEdits(history);

  expect(history.shown.brightness).toBe(5);
});

test('a change that changes nothing is no step', () => {
  expect(canUndo(commitEdits(startHistory(NO_EDITS), withBrightness(0)))).toBe(false);
});

test('all that was previewed is undone in one step', () => {
  const sliding = { ...startHistory(NO_EDITS), shown: withBrightness(10) };

  expect(undoEdits(commitEdits(sliding, withBrightness(20))).shown).toBe(NO_EDITS);
});

test('Undo during a preview takes back only the preview', () => {
  const typing = { ...commitEdits(startHistory(NO_EDITS), withBrightness(10)), shown: withBrightness(20) };

  expect(undoEdits(typing).shown.brightness).toBe(10);
});
