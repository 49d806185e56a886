import { type CountRow, varianceWords } from '@fieldops/domain/flows/count-flow';
import { pendingLines, type Task } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Card, Pill, Row } from '@/components/card';
import { ChangeCard } from '@/components/change-card';
import { Words } from '@/components/words';
import type { Posted } from '@/stores/steps';

export function BinsToCount({ task }: { task: Task }): ReactElement {
  return (
    <Card>
      <Words kind="label">Bins to count</Words>
      {pendingLines(task).map(({ id, fromCode }) => (
        <Row key={id} icon="lock-closed" title={fromCode ?? ''} />
      ))}
    </Card>
  );
}

interface OpenBinProps {
  code: string;
  rows: CountRow[];
  onItem(itemId: string): void;
}

/** The level on record stays hidden until the count is in, so that nobody copies it. */
export function OpenBin({ code, rows, onItem }: OpenBinProps): ReactElement {
  return (
    <Card>
      <Words kind="title">{code}</Words>
      {rows.length === 0 && <Words kind="small">Nothing is on record here. Scan what you find, or submit.</Words>}
      {rows.map(({ itemId, name, counted }) => (
        <Row
          key={itemId}
          icon="cube-outline"
          title={name}
          end={counted === null ? <Pill label="Not counted" tone="warning" /> : <Words kind="title">{counted}</Words>}
          onPress={() => onItem(itemId)}
        />
      ))}
    </Card>
  );
}

export function Variances({ posted: { changeId, title, counted: rows = [] } }: { posted: Posted }): ReactElement {
  const differs = rows.some(({ counted, onRecord }) => counted !== onRecord);
  return (
    <ChangeCard
      changeId={changeId}
      title={title}
      detail={differs ? 'Stock changes once a supervisor approves.' : undefined}
    >
      {rows.map(({ itemId, name, counted, onRecord }) => (
        <Row
          key={itemId}
          title={name}
          detail={`${onRecord} on record, ${counted} counted`}
          end={
            <Pill tone={counted === onRecord ? 'good' : 'warning'} label={varianceWords((counted ?? 0) - onRecord)} />
          }
        />
      ))}
    </ChangeCard>
  );
}
