import { describeReturn } from '@fieldops/domain/changes/describe';
import { inHand, lineOf } from '@fieldops/domain/flows/line-flow';
import { refusal } from '@fieldops/domain/refusals';
import { isHeld } from '@fieldops/domain/tasks/states';
import type { ReactElement } from 'react';
import { keepDraft, lineDraftOf, useDrafts } from '@/stores/drafts';
import { usePhone } from '@/stores/session';
import { Button } from './button';
import { Card, Row } from './card';

/** Tells a worker where to return what they hold for a task or a line that was taken from them. */
export function PutBackNotices(): ReactElement {
  const { present, work } = usePhone();
  const notices = Object.values(useDrafts()).flatMap((saved) => {
    const facts = saved && present?.factsFor(saved.siteId, saved.key);
    const draft = lineDraftOf(saved);
    if (!saved || !draft || !facts || inHand(draft).length === 0) return [];
    if (facts.task && isHeld(facts.task.status) && lineOf(draft, facts.task)) return [];
    const cause = work?.releases.find(({ taskId }) => taskId === saved.key)?.cause ?? 'line_removed';
    return (
      <Card key={saved.key}>
        <Row
          icon="return-down-back"
          tone="warning"
          title={describeReturn(facts.stock, inHand(draft))}
          detail={refusal(cause).message}
        />
        <Button kind="plain" label="I have put it back" onPress={() => void keepDraft(saved.key, undefined)} />
      </Card>
    );
  });
  return <>{notices}</>;
}
