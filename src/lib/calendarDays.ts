// A day is written as 2027-06-14, and means that day wherever the phone is.

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export function dayOf(date: Date): string {
  const sameDayInUtc = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return sameDayInUtc.toISOString().slice(0, 10);
}

/** The local midnight that begins `day`, or the day that comes `daysLater`. */
export function startOfDay(day: string, daysLater = 0): Date {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date + daysLater);
}

export function daysBetween(earlierDay: string, laterDay: string): number {
  return (Date.parse(laterDay) - Date.parse(earlierDay)) / MS_PER_DAY;
}
