import { isStart } from '@fieldops/domain/changes/change';
import { failureWords } from '@fieldops/domain/changes/task-rules';
import { PAGE_SIZE } from '@fieldops/domain/limits';
import { SETTLEMENT_WORDS } from '@fieldops/domain/stock/cases';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Across, Card, Pill, Row } from '@/components/card';
import { Screen } from '@/components/screen';
import { Empty } from '@/components/states';
import { Words } from '@/components/words';
import type { RouteProps } from '@/constants/routes';
import type { Entry } from '@/services/outbox';
import { shortTime } from '@/services/times';
import { currentPhone, usePhone } from '@/stores/session';
import { KeptPhotoView } from '../delivery/kept-photo-view';
import { causeOf } from '../delivery/refusal-notice';

const STATES = {
  waiting: { label: 'Waiting to send', tone: 'warning' },
  sent: { label: 'Recorded', tone: 'good' },
  parked: { label: 'Stuck, with later changes on its task or bins', tone: 'error' },
  refused: { label: 'Refused', tone: 'error' },
} as const;

const needsWorker = ({ state }: Entry): boolean => state === 'parked' || state === 'refused';

export function ChangesScreen({ navigation }: RouteProps<'Changes'>): ReactElement {
  const { entries, work } = usePhone();
  const [most, setMost] = useState(PAGE_SIZE);
  const listed = entries
    .filter(({ change, state }) => state === 'parked' || !isStart(change))
    .sort((a, b) => Number(needsWorker(b)) - Number(needsWorker(a)));
  return (
    <Screen title="Your changes" onBack={navigation.goBack}>
      {listed.length === 0 && <Empty icon="cloud-done-outline" title="Everything is recorded" />}
      {listed.slice(0, most).map((entry) => {
        const { change, summary, state } = entry;
        const kept = work?.cases.find(({ id }) => id === change.id);
        const settlement = kept?.settlement;
        return (
          <Card key={change.id}>
            <Row title={summary} detail={causeOf(entry)}>
              <Across wrap>
                <Pill {...STATES[state]} />
                <Pill icon="time-outline" label={shortTime(change.at)} />
              </Across>
            </Row>
            {change.kind === 'delivered' && change.name && <Words>Received by {change.name}</Words>}
            {change.kind === 'failed' && <Words>{failureWords(change)}</Words>}
            {'photoId' in change && !entry.photoCause && <KeptPhotoView photoId={change.photoId} />}
            {kept && (
              <Words kind="small">
                {settlement
                  ? [SETTLEMENT_WORDS[settlement.action], settlement.note].filter(Boolean).join(': ')
                  : 'Your supervisor has it to settle.'}
              </Words>
            )}
            {state === 'parked' && (
              <Button kind="plain" label="Try again" onPress={() => currentPhone().retryParked()} />
            )}
            {state === 'refused' && (!kept || settlement) && (
              <Button kind="plain" label="Clear" onPress={() => currentPhone().clearRefused(change.id)} />
            )}
          </Card>
        );
      })}
      {listed.length > most && <Button kind="plain" label="Show more" onPress={() => setMost(most + PAGE_SIZE)} />}
    </Screen>
  );
}
