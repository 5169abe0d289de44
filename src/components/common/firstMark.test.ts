import { layOutParagraphs } from '../../lib/readingLayout';
import { placeOfFirstMark } from './firstMark';

test('a mark is placed by its paragraph and by how far into it the mark begins', () => {
  const paragraphs = layOutParagraphs('Title\n\nLive cells', [{ start: 12, end: 17 }]);

  expect(placeOfFirstMark(paragraphs)).toEqual({ paragraphIndex: 1, share: 0.5 });
});

test('unmarked text has no such place', () => {
  expect(placeOfFirstMark(layOutParagraphs('Live cells'))).toBeNull();
});
