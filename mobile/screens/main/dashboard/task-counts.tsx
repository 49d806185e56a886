import { varianceWords } from '@fieldops/domain/flows/count-flow';
import type { CountEntry } from '@fieldops/domain/stock/ledger';
import type { ReactElement } from 'react';
import { Card, Pill, Row } from '@/components/card';
import { Section } from './section';
import { VarianceCard } from './variance-card';

const SETTLED_LOOKS = {
  approved: { label: 'Approved', tone: 'good' },
  replaced: { label: 'Counted again', tone: 'muted' },
  recount: { label: 'Recount asked', tone: 'warning' },
} as const;

export function TaskCounts({ counts }: { counts: readonly CountEntry[] }): ReactElement | null {
  if (counts.length === 0) return null;
  const pending = counts.filter(({ state }) => state === 'pending');
  return (
    <Section title="Variances">
      {pending.map((count) => (
        <VarianceCard key={count.id} count={count} />
      ))}
      {pending.length < counts.length && (
        <Card>
          {counts.map(
            ({ id, state, itemName, locationCode, variance, systemQty, countedQty }) =>
              state !== 'pending' && (
                <Row
                  key={id}
                  title={`${itemName} in ${locationCode}`}
                  detail={`${varianceWords(variance)}: ${systemQty} on record, ${countedQty} counted`}
                  end={<Pill {...SETTLED_LOOKS[state]} />}
                />
              ),
          )}
        </Card>
      )}
    </Section>
  );
}
