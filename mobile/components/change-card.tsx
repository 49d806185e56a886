import type { ReactElement, ReactNode } from 'react';
import { usePhone } from '@/stores/session';
import { Across, Card, Pill, Row } from './card';

interface ChangeCardProps {
  changeId: string;
  title: string;
  detail?: string;
  end?: ReactNode;
  /** Shown in the card, unless the change is refused. */
  children?: ReactNode;
  /** Shown under the card, likewise. */
  below?: ReactNode;
}

/** A change just made, and how far it has got: on this phone, recorded, or refused. */
export function ChangeCard({ changeId, title, detail, end, children, below }: ChangeCardProps): ReactElement {
  const entry = usePhone((state) => state.entries.find(({ change }) => change.id === changeId));
  if (entry?.state === 'refused')
    return (
      <Card>
        <Row icon="close-circle" tone="error" title="Refused by the server" detail={entry.cause} />
      </Card>
    );
  const waiting = entry !== undefined && entry.state !== 'sent';
  return (
    <>
      <Card>
        <Row icon="checkmark-circle" tone="good" title={title} detail={detail} end={end}>
          <Across wrap>
            <Pill
              tone={waiting ? 'warning' : 'good'}
              label={waiting ? 'Saved on this phone · waiting to send' : 'Recorded'}
            />
          </Across>
        </Row>
        {children}
      </Card>
      {below}
    </>
  );
}
