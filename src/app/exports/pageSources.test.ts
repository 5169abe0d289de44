import { UNREADABLE_MARK } from '@dogear/contract';

import { NO_EDITS } from '../../imaging/edits';
import { textLayerOf } from './pageSources';

const pageTurnedBy = (rotation) => ({ kind: 'image', edits: { ...NO_EDITS, rotation } });
const textRead = (reading) => ({ reading: { geometry: NO_EDITS, turn: 0, lines: [], ...reading } });

test('the text of a page that was found sideways lies sideways too', () => {
  expect(textLayerOf(pageTurnedBy(0), textRead({ turn: 90 })).rotation).toBe(270);
});

test('that text stands upright once the page has been turned', () => {
  expect(textLayerOf(pageTurnedBy(90), textRead({ turn: 90 })).rotation).toBe(0);
});

test('the mark of an unreadable line is not made searchable', () => {
  expect(textLayerOf(pageTurnedBy(0), textRead({ lines: [{ text: UNREADABLE_MARK }] })).lines).toEqual([]);
});
