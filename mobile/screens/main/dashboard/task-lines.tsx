import type { TaskLine } from '@fieldops/domain/tasks/task';
import { goods, route } from '@fieldops/domain/words';
import type { ReactElement } from 'react';
import { Card, Pill, Row } from '@/components/card';
import { Words } from '@/components/words';
import { Section } from './section';

const LINE_LOOKS = {
  pending: { label: 'To do', tone: 'muted' },
  done: { label: 'Done', tone: 'good' },
  short: { label: 'Short', tone: 'warning' },
} as const;

export function TaskLines({ lines }: { lines: readonly TaskLine[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Section title={lines[0]?.packageBarcode ? 'Packages' : 'Lines'}>
      <Card>
        {lines.map((line) => (
          <Row
            key={line.id}
            title={
              line.itemName ? goods(line.expectedQty, line.itemName) : (line.packageBarcode ?? line.fromCode ?? '')
            }
            detail={
              line.itemName
                ? [route(line.fromCode, line.toCode), `${line.doneQty} of ${line.expectedQty} done`]
                    .filter(Boolean)
                    .join(' · ')
                : undefined
            }
            end={<Pill {...LINE_LOOKS[line.state]} />}
          >
            {line.shortReason ? (
              <Words kind="small" tone="warning">
                {line.shortReason}
              </Words>
            ) : null}
          </Row>
        ))}
      </Card>
    </Section>
  );
}
