import { cardOf } from '../../../app/documents/cards';
import { emptyDocument } from '../../../app/documents/records';
import { sortCards } from './sortCards';

const card = (title: string, day = '2027-01-07') => cardOf(emptyDocument(title, title, new Date(day)));

function sortTitles(...titles: string[]) {
  return sortCards(
    titles.map((title) => card(title)),
    'title',
  ).map(({ title }) => title);
}

test('by date, the latest edit comes first', () => {
  const [older, newer] = [card('Algebra', '2026-12-31'), card('Biology', '2027-01-02')];

  expect(sortCards([older, newer], 'date')).toEqual([newer, older]);
});

test('by title, case and accents do not count', () => {
  expect(sortTitles('Zoology', 'Économie', 'algebra')).toEqual(['algebra', 'Économie', 'Zoology']);
});

test('by title, lecture 2 comes before lecture 10', () => {
  expect(sortTitles('Lecture 10', 'Lecture 2')).toEqual(['Lecture 2', 'Lecture 10']);
});

test('cards that tie have the same order whichever was opened last', () => {
  const [first, second] = [card('Algebra'), card('Biology')];

  expect(sortCards([first, second], 'date')).toEqual(sortCards([second, first], 'date'));
});
