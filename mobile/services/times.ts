const CLOCK = new Intl.DateTimeFormat(undefined, { hour: '2-digit', minute: '2-digit' });
const DAY = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });

/** The time alone for today; with the day otherwise. */
export function shortTime(iso: string): string {
  const time = new Date(iso);
  return time.toDateString() === new Date().toDateString()
    ? CLOCK.format(time)
    : `${DAY.format(time)} ${CLOCK.format(time)}`;
}
