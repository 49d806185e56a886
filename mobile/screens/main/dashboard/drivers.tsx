import { deliveryApi } from '@fieldops/domain/api/delivery';
import type { ReactElement } from 'react';
import { Card, Row } from '@/components/card';
import { PlaceMap } from '@/components/place-map';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { TASK_LOOKS } from '@/constants/icons';
import { useServerQuery } from '@/hooks/use-server';
import { shortTime } from '@/services/times';
import { Section } from './section';
import { pointWords } from './task-words';

/** The list is always there, since a build may have no map. */
export function Drivers({ siteId, onTask }: { siteId: string; onTask(taskId: string): void }): ReactElement | null {
  const { data, error, refetch } = useServerQuery(deliveryApi.drivers, { query: { siteId } });
  const drivers = data?.drivers ?? [];
  if (drivers.length === 0 && !error) return null;
  // One pin a person, however many deliveries they have under way.
  const pins = new Map(
    drivers.flatMap(({ userId: id, displayName: title, ping }) =>
      ping ? [[id, { id, title, lat: ping.lat, lng: ping.lng }] as const] : [],
    ),
  );
  return (
    <Section title="On delivery">
      <Trouble error={error} onRetry={() => void refetch()} />
      {pins.size > 0 && <PlaceMap pins={[...pins.values()]} />}
      {drivers.length > 0 && (
        <Card>
          {drivers.map(({ taskId, displayName, destAddress, ping }) => (
            <Row
              key={taskId}
              {...TASK_LOOKS.delivery}
              title={displayName}
              detail={`To ${destAddress}`}
              onPress={() => onTask(taskId)}
            >
              <Words kind="small" tone={ping ? 'muted' : 'warning'}>
                {ping ? `Last seen ${shortTime(ping.at)}\n${pointWords(ping.lat, ping.lng)}` : 'No location yet'}
              </Words>
            </Row>
          ))}
        </Card>
      )}
    </Section>
  );
}
