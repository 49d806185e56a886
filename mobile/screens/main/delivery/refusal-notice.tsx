import type { ReactElement } from 'react';
import { Trouble } from '@/components/states';
import type { Entry } from '@/services/outbox';

export function causeOf({ photoCause, cause }: Entry): string {
  return [photoCause, cause].filter(Boolean).join(' ');
}

/** Says why a task that the worker had ended is theirs to do again. */
export function RefusalNotice({ entries }: { entries: readonly Entry[] }): ReactElement {
  const refused = entries.filter(({ state }) => state === 'refused').at(-1);
  return <Trouble error={refused && { message: `Not recorded. ${causeOf(refused)}` }} />;
}
