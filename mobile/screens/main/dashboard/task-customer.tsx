import { isLive } from '@fieldops/domain/tasks/states';
import type { Task } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Card, Row } from '@/components/card';
import { Words } from '@/components/words';
import { Section } from './section';
import { pointWords } from './task-words';

export function TaskCustomer({ task }: { task: Task }): ReactElement | null {
  const { customerName, customerPhone, destAddress, destLat, destLng, otp, status } = task;
  if (!destAddress || destLat === null || destLng === null) return null;
  return (
    <Section title="Customer">
      <Card>
        <Row icon="person-outline" title={customerName ?? ''} detail={customerPhone ?? 'No phone number'} />
        <Row icon="location-outline" title={destAddress} detail={pointWords(destLat, destLng)} />
        {otp && isLive(status) && (
          <Row
            icon="keypad-outline"
            title="Delivery code"
            detail="Give it to the customer, not the driver."
            end={
              <Words kind="title" selectable>
                {otp}
              </Words>
            }
          />
        )}
      </Card>
    </Section>
  );
}
