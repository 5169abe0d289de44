import { inReadingOrder } from './readingOrder';

/** Lines 10 high and 14 apart, named after their block. */
function block(name: string, { left, right }: { left: number; right: number }, top: number, length: number) {
  return Array.from({ length }, (_, index) => ({
    name,
    left,
    right,
    top: top + 14 * index,
    bottom: top + 14 * index + 10,
  }));
}

const LEFT = { left: 0, right: 190 };
const RIGHT = { left: 210, right: 400 };
const WIDE = { left: 0, right: 400 };

const orderOf = (...blocks: ReturnType<typeof block>[]) =>
  inReadingOrder(blocks.flat().reverse())
    .map(({ name }) => name)
    .filter((name, index, names) => name !== names[index - 1]);

test('a title comes before the columns under it', () => {
  expect(
    orderOf(block('title', WIDE, 0, 1), block('left', LEFT, 14, 5), block('right', RIGHT, 14, 5)),
  ).toEqual(['title', 'left', 'right']);
});

test('gaps at the same height in both columns do not cut across them', () => {
  const order = orderOf(
    block('a', LEFT, 0, 3),
    block('b', LEFT, 80, 3),
    block('c', RIGHT, 0, 3),
    block('d', RIGHT, 80, 3),
  );

  expect(order).toEqual(['a', 'b', 'c', 'd']);
});

test('a heading across the page starts its columns afresh', () => {
  const order = orderOf(
    block('a', LEFT, 0, 3),
    block('b', RIGHT, 0, 3),
    block('heading', WIDE, 60, 1),
    block('c', LEFT, 90, 3),
    block('d', RIGHT, 90, 3),
  );

  expect(order).toEqual(['a', 'b', 'heading', 'c', 'd']);
});

test('a footer under the first column comes last', () => {
  expect(
    orderOf(block('left', LEFT, 0, 5), block('right', RIGHT, 0, 5), block('footer', LEFT, 120, 1)),
  ).toEqual(['left', 'right', 'footer']);
});

test('a date at the top right comes first', () => {
  expect(orderOf(block('date', RIGHT, 0, 1), block('address', LEFT, 40, 3))).toEqual(['date', 'address']);
});
