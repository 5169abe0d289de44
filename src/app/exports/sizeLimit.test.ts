import { checkPackSize } from './sizeLimit';

const check = (pagesMb, originalsMb) => () =>
  checkPackSize({ pages: pagesMb * 1e6, originals: originalsMb * 1e6 });

test('a pack of exactly 200 MB is allowed', () => {
  expect(check(150, 50)).not.toThrow();
});

test('a refusal names only a part whose unticking is enough', () => {
  expect(check(210, 10)).toThrow('Untick Pages (210 MB).');
});

test('a refusal names both parts when neither is enough', () => {
  expect(check(400, 250)).toThrow('Untick Pages (400 MB) and Original PDFs (250 MB).');
});
