import { PLACE_FLAG_WORDS } from '@fieldops/domain/geo';
import { STATUS_WORDS, type TaskEvent } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Across, Card, Pill, Row } from '@/components/card';
import { Words } from '@/components/words';
import { STATUS_TONES } from '@/constants/icons';
import { shortTime } from '@/services/times';

export function TaskTimeline({ events }: { events: readonly TaskEvent[] }): ReactElement {
  return (
    <>
      <Words kind="label" role="heading">
        Timeline
      </Words>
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
            {flag && (
              <Across wrap>
                <Pill icon="flag-outline" tone="warning" label={PLACE_FLAG_WORDS[flag]} />
              </Across>
            )}
            {overrideNote ? <Words kind="small">{overrideNote}</Words> : null}
          </Row>
        ))}
      </Card>
    </>
  );
}
