import { dependsOnOrder, withoutLabels } from './optionOrder';

test.each([
  'None of the above.',
  'All of these',
  'Both A and C',
  'Toutes les réponses ci-dessus',
  'Ninguna de las anteriores',
  'Alle oben genannten',
  'جميع ما سبق',
  'उपरोक्त सभी',
])('the option “%s” depends on the order', (option) => {
  expect(dependsOnOrder([option], '')).toBe(true);
});

test.each([
  'All of these cells divide',
  'Vitamins A and D',
  'Aucune réponse immunitaire',
  'Above the clouds',
])('the option “%s” stands by itself', (option) => {
  expect(dependsOnOrder([option], '')).toBe(false);
});

test.each([
  'The answer is C, as the text says.',
  'B is correct.',
  'The second option is right.',
  'La réponse B est la bonne.',
  'الخيار ب هو الصحيح',
])('the explanation “%s” names an option', (explanation) => {
  expect(dependsOnOrder([], explanation)).toBe(true);
});

test.each([
  'Vitamin B is found in yeast.',
  'The answer is Darwin.',
  'The answer is C++.',
  'A cell has a membrane.',
])('the explanation “%s” names no option', (explanation) => {
  expect(dependsOnOrder([], explanation)).toBe(false);
});

test('initials are not taken for labels', () => {
  const options = ['E. coli', 'B. subtilis', 'C. difficile', 'D. radiodurans'];

  expect(withoutLabels(options)).toEqual(options);
});
