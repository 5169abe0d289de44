import { describeDay, describeMatch } from './cardFacts';

const justAfterMidnight = new Date(2027, 0, 7, 0, 5);

test.each([
  ['Today', new Date(2027, 0, 7, 0, 1)],
  ['Yesterday', new Date(2027, 0, 6, 23, 55)],
  ['5 Jan 2027', new Date(2027, 0, 5, 23, 55)],
])('a day is named by the calendar: %s', (name, date) => {
  expect(describeDay(date, justAfterMidnight)).toBe(name);
});

test('a match on several pages names the best one and counts the others', () => {
  expect(describeMatch({ pageIndex: 3, matchingPageCount: 3, isPhrase: true })).toBe('Page 4 and 2 more');
});
