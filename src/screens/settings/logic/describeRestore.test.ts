import { describeRestore } from './describeRestore';

const NOTHING = { addedCount: 0, copyCount: 0, keptCount: 0, damagedTitles: [], damagedSignatureCount: 0 };

test('a restore that left a document out is not called restored', () => {
  expect(describeRestore({ ...NOTHING, addedCount: 2, damagedTitles: ['Maths'] }).title).toBe(
    'Partly restored',
  );
});

test('a damaged document is named', () => {
  expect(describeRestore({ ...NOTHING, damagedTitles: ['Maths'] }).message).toContain('“Maths”');
});

test('a backup with nothing new says why nothing was added', () => {
  expect(describeRestore({ ...NOTHING, keptCount: 3 }).message).toContain(
    '3 documents that you already have',
  );
});
