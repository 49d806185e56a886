import { refusal } from '@fieldops/domain/refusals';
import { SETTLEMENT_WORDS } from '@fieldops/domain/stock/cases';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/button';
import { Card, Row } from '@/components/card';
import { setPreferences, usePreferences } from '@/stores/preferences';
import { usePhone } from '@/stores/session';
import { forgetNotes, UnsentWork } from '../delivery/unsent-work';

interface Item {
  id: string;
  title: string;
  detail: string;
  /** A task that is no longer this worker's. */
  lostTaskId?: string;
}

const MOST_REMEMBERED = 500;

/** Tasks that were taken away, and what became of the worker's shortfalls and refused changes. */
export function News(): ReactElement {
  const work = usePhone((state) => state.work);
  const seen = usePreferences((state) => state.seenNews) ?? [];
  const releases = work?.releases.map(({ id, taskId, title, cause }): Item => ({
    id,
    title: refusal(cause).message,
    detail: title,
    lostTaskId: work.tasks.some((task) => task.id === taskId) ? undefined : taskId,
  }));
  const outcomes = work?.cases.flatMap(({ id, what, settlement }): Item | [] =>
    settlement
      ? { id, title: SETTLEMENT_WORDS[settlement.action], detail: [what, settlement.note].filter(Boolean).join('. ') }
      : [],
  );
  const dismiss = (id: string, lostTaskId?: string): void => {
    setPreferences({ seenNews: [...seen, id].slice(-MOST_REMEMBERED) });
    if (lostTaskId) forgetNotes(lostTaskId);
  };
  return (
    <>
      {[...(releases ?? []), ...(outcomes ?? [])]
        .filter(({ id }) => !seen.includes(id))
        .map(({ id, title, detail, lostTaskId }) => (
          <Card key={id}>
            <Row
              icon="notifications-outline"
              tone="warning"
              title={title}
              detail={detail}
              end={<IconButton icon="close" label="Dismiss" onPress={() => dismiss(id, lostTaskId)} />}
            />
            {lostTaskId && <UnsentWork taskId={lostTaskId} />}
          </Card>
        ))}
    </>
  );
}
