import fc from 'fast-check';

import { dayOf, startOfDay } from '../../lib/calendarDays';
import type { Memory } from '../study/studyRecords';
import { dueTimeOf, memoryAfterAnswer } from './schedule';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const EVENING = new Date(2027, 2, 1, 21, 0);

const anyTime = fc
  .integer({ min: 0, max: 365 * 24 * 60 })
  .map((minutes) => new Date(+EVENING + minutes * MINUTE));
const anyHistory = fc.array(fc.boolean(), { maxLength: 6 });

/** The memory of a question that was answered on each of the days up to `now`. */
function memoryAfter(history: boolean[], now: Date) {
  return history.reduce<Memory | null>(
    (memory, isRight, index) =>
      memoryAfterAnswer(memory, isRight, new Date(+now - (history.length - 1 - index) * DAY)),
    null,
  );
}

test('a missed question returns sooner than a known one, whatever its history', () => {
  fc.assert(
    fc.property(anyHistory, anyTime, (history, now) => {
      const memory = memoryAfter(history, now);

      expect(memoryAfterAnswer(memory, false, now).card.due).toBeLessThan(
        memoryAfterAnswer(memory, true, now).card.due,
      );
    }),
    { seed: 1 },
  );
});

test('the wait grows with each right answer', () => {
  const first = memoryAfterAnswer(null, true, EVENING);
  const second = memoryAfterAnswer(first, true, new Date(first.card.due));

  expect(second.card.scheduled_days).toBeGreaterThan(first.card.scheduled_days);
});

test('a question answered in the evening is due from the morning of its day', () => {
  expect(new Date(memoryAfterAnswer(null, true, EVENING).card.due).getHours()).toBe(4);
});

test('an answer is still scheduled after the clock was set back', () => {
  const memory = memoryAfterAnswer(null, true, EVENING);

  expect(memoryAfterAnswer(memory, true, new Date(+EVENING - 3 * DAY)).card.reps).toBe(2);
});

test('a question that was never answered is not scheduled', () => {
  expect(dueTimeOf({ memory: null }, null)).toBe(Infinity);
});

describe('with an exam', () => {
  const EXAM = { day: '2027-03-20', setAt: EVENING.toISOString() };
  const WELL_KNOWN = memoryAfter(Array(10).fill(true), EVENING);

  test('every question is due before the day, whatever its history and however short the notice', () => {
    fc.assert(
      fc.property(anyHistory, anyTime, fc.integer({ min: 1, max: 90 }), (history, now, daysAhead) => {
        const examStart = startOfDay(dayOf(now), daysAhead);
        const exam = { day: dayOf(examStart), setAt: now.toISOString() };
        const memory = memoryAfter(history, new Date(+now - MINUTE));

        expect(dueTimeOf({ memory }, exam)).toBeLessThan(examStart.getTime());
      }),
      { seed: 1 },
    );
  });

  test('a well-known question comes up three days before', () => {
    expect(new Date(dueTimeOf({ memory: WELL_KNOWN }, EXAM))).toEqual(new Date(2027, 2, 17));
  });

  test('it comes up once more on the eve', () => {
    const memory = memoryAfterAnswer(WELL_KNOWN, true, new Date(2027, 2, 17, 9));

    expect(new Date(dueTimeOf({ memory }, EXAM))).toEqual(new Date(2027, 2, 19));
  });

  test('after the eve it returns to its own schedule', () => {
    const memory = memoryAfterAnswer(WELL_KNOWN, true, new Date(2027, 2, 19, 9));

    expect(dueTimeOf({ memory }, EXAM)).toBe(memory.card.due);
  });
});
