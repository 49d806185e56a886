import type { Override } from '@fieldops/domain/changes/overrides';
import { create } from 'zustand';
import { signal } from '@/services/feedback';
import { records } from '@/services/storage';
import { readJson } from '@/services/storage-ports';

export interface OverrideQuestion {
  /** How far the phone is from where it should be. */
  metres: number;
  target: string;
  lasts: 'task' | 'day';
  answer(note: string | undefined): void;
}

/** Set while a change waits for a supervisor's override note. */
export const useOverrideQuestion = create<{ question?: OverrideQuestion }>(() => ({}));

const MOST_REMEMBERED = 100;
let key = '';
let given = new Map<string, Override>();

export async function loadOverrides(userId: string): Promise<void> {
  key = `overrides/${userId}`;
  given = new Map(await readJson<[string, Override][]>(records, key));
}

export function givenOverride(scope: string): Override | undefined {
  return given.get(scope);
}

export function keepOverride(scope: string, override: Override): void {
  given.delete(scope);
  given.set(scope, override);
  // On a full disk, the worker is asked again after a restart.
  records.write(key, JSON.stringify([...given].slice(-MOST_REMEMBERED))).catch(() => undefined);
}

export function withdrawQuestion(): void {
  useOverrideQuestion.getState().question?.answer(undefined);
}

/** Gives the note, or undefined if the worker backs out. */
export function askForOverride(about: Omit<OverrideQuestion, 'answer'>): Promise<string | undefined> {
  withdrawQuestion();
  signal({ tone: 'warning' });
  return new Promise((resolve) => {
    const answer = (note: string | undefined): void => {
      useOverrideQuestion.setState({}, true);
      resolve(note);
    };
    useOverrideQuestion.setState({ question: { ...about, answer } });
  });
}
