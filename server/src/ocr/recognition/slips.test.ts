import { mendSlips } from './slips';

test('a lone bar before an English word is an I', () => {
  expect(mendSlips('Then | went home', 'en')).toBe('Then I went home');
});

test('a bar after a Hindi word is a danda', () => {
  expect(mendSlips('जाता है |', 'hi')).toBe('जाता है ।');
});

test('a closing quotation mark that closes nothing is an Arabic comma', () => {
  expect(mendSlips('النهر» البحر', 'ar')).toBe('النهر، البحر');
});

test('Arabic quotation marks that pair up stay', () => {
  expect(mendSlips('«النهر» البحر', 'ar')).toBe('«النهر» البحر');
});

test('a lone letter that is read in both cases is one capital', () => {
  expect(mendSlips('Cc', 'en')).toBe('C');
});
