import type { PickerOption } from '@/components/search-picker';

export type FilterName = 'item' | 'location' | 'person' | 'day';
/** A day's id is its date, as YYYY-MM-DD. */
export type StockFilter = Partial<Record<FilterName, PickerOption>>;

const DAY_WORDS = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

export function dayOption(daysAgo: number): PickerOption {
  const day = new Date();
  day.setDate(day.getDate() - daysAgo);
  const id = [day.getFullYear(), day.getMonth() + 1, day.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return { id, title: ['Today', 'Yesterday'][daysAgo] ?? DAY_WORDS.format(day) };
}

/** Local midnight to local midnight, which is not always 24 hours. */
export function dayBounds(date: string): { since: string; before: string } {
  const day = new Date(`${date}T00:00:00`);
  const since = day.toISOString();
  day.setDate(day.getDate() + 1);
  return { since, before: day.toISOString() };
}
