import { STATUS_WORDS, type TaskEvent } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Card, Pill, Row } from '@/components/card';
import { Words } from '@/components/words';
import { STATUS_TONES } from '@/constants/icons';
import { shortTime } from '@/services/times';
import { PlaceFlagPill } from './place-flag-pill';
import { Section } from './section';

export function TaskTimeline({ events }: { events: readonly TaskEvent[] }): ReactElement {
  return (
    <Section title="Timeline">
      <Card>
        {events.map(({ id, note, fromStatus, toStatus, actorName, at, flag, overrideNote }) => (
          <Row
            key={id}
            title={note ?? STATUS_WORDS[toStatus]}
            detail={`${actorName} · ${shortTime(at)}`}
            end={
              note && fromStatus !== toStatus ? (
                <Pill label={STATUS_WORDS[toStatus]} tone={STATUS_TONES[toStatus]} />
              ) : undefined
            }
          >
            <PlaceFlagPill flag={flag} />
            {overrideNote ? <Words kind="small">{overrideNote}</Words> : null}
          </Row>
        ))}
      </Card>
    </Section>
  );
}
