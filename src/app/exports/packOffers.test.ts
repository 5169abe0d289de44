import { pageText } from '../../../test/helpers/testDocuments';
import { NO_EDITS } from '../../imaging/edits';
import { emptyDocument } from '../documents/records';
import { packOffersOf } from './packOffers';

const SCAN = { id: 'scan', kind: 'image', edits: NO_EDITS };
const SUMMARISED = {
  ...emptyDocument('id', 'Biology', new Date(0)),
  pages: [SCAN],
  texts: { scan: pageText('Cells divide.') },
  summary: { sourceHash: 'same' },
};

test('a part that the document lacks is missing', () => {
  expect(packOffersOf(SUMMARISED, 'same')).toMatchObject({
    summary: { state: 'ready' },
    quiz: { state: 'missing' },
  });
});

test('a summary of other text is stale', () => {
  expect(packOffersOf(SUMMARISED, 'other').summary.state).toBe('stale');
});

test('a summary is stale once a page has been cropped', () => {
  const cropped = { ...SCAN, edits: { ...NO_EDITS, crop: { x: 0, y: 0, w: 1, h: 0.5 } } };

  expect(packOffersOf({ ...SUMMARISED, pages: [cropped] }, 'same').summary.state).toBe('stale');
});

test('an original is stale once one of its pages has been deleted', () => {
  const pages = [{ id: 'slide', kind: 'pdf', sourceUri: 'slides.pdf' }];
  const pdfs = [{ workingUri: 'slides.pdf', pageCount: 2 }];

  expect(packOffersOf({ ...SUMMARISED, pages, pdfs }, 'same').originals.state).toBe('stale');
});
