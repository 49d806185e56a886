import { MINUTE_MS } from '@fieldops/domain/limits';

export const DUE_FORMAT = 'YYYY-MM-DD HH:MM';
export const DUE_PRESETS = [
  { value: '60', label: 'In 1 hour' },
  { value: '240', label: 'In 4 hours' },
  { value: '1440', label: 'In 24 hours' },
] as const;

/** In the phone's time zone. */
export function dueText(time: Date): string {
  return new Date(time.getTime() - time.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 16).replace('T', ' ');
}

export function dueIn(minutes: string): string {
  return dueText(new Date(Date.now() + Number(minutes) * MINUTE_MS));
}

export function parseDue(text: string): string | undefined {
  const time = new Date(text.trim().replace(' ', 'T'));
  // Date rolls 30 February over into March, so the text must survive the round trip.
  return !Number.isNaN(time.getTime()) && dueText(time) === text.trim() ? time.toISOString() : undefined;
}
