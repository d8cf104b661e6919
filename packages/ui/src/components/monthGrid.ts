/** Months are "YYYY-MM" and dates "YYYY-MM-DD". UTC arithmetic keeps the phone's zone out. */

function createUtcDate(month: string, monthOffset: number, dayOfMonth: number): Date {
  const year = Number(month.slice(0, 4));
  const monthIndex = Number(month.slice(5, 7)) - 1;
  return new Date(Date.UTC(year, monthIndex + monthOffset, dayOfMonth));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return getMonth(createUtcDate(month, monthCount, 1).toISOString());
}

/** Returns six weeks, Sunday first, that cover `month`: the height is the same in every month. */
export function listWeeks(month: string): string[][] {
  const firstDayOfMonth = 1 - createUtcDate(month, 0, 1).getUTCDay();
  return Array.from({ length: 6 }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) =>
      createUtcDate(month, 0, firstDayOfMonth + 7 * weekIndex + dayIndex)
        .toISOString()
        .slice(0, 10),
    ),
  );
}
