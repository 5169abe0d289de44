import { joinIntoParagraphs } from './paragraphs';

const line = (text: string, left: number, top: number) => ({
  text,
  left,
  top,
  right: left + 180,
  bottom: top + 10,
});

test('an indent after a full stop starts a paragraph', () => {
  expect(joinIntoParagraphs([line('It rained.', 0, 0), line('Next day', 15, 14)])).toBe(
    'It rained.\n\nNext day',
  );
});

test('the hanging indent of a list starts none', () => {
  expect(joinIntoParagraphs([line('1. Boil the', 0, 0), line('water.', 15, 14)])).toBe('1. Boil the\nwater.');
});

test('a sentence runs on into the next column', () => {
  expect(joinIntoParagraphs([line('It rained all', 0, 300), line('day long.', 200, 0)])).toBe(
    'It rained all\nday long.',
  );
});
