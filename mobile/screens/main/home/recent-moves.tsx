import { describeTransfers } from '@fieldops/domain/stock/transfers';
import type { ReactElement } from 'react';
import { Card, Pill, Row } from '@/components/card';
import { UndoButton } from '@/components/undo-button';
import { Words } from '@/components/words';
import { shortTime } from '@/services/times';
import { isRecent, useRecentMoves } from '@/stores/recent-moves';
import { usePhone } from '@/stores/session';

export function RecentMoves(): ReactElement | null {
  const moves = useRecentMoves((state) => state.moves).filter(isRecent);
  const { present, entries } = usePhone();
  if (moves.length === 0) return null;
  return (
    <>
      <Words kind="label">Your last moves</Words>
      <Card>
        {moves.map(({ changeId, siteId, transfers, at, undone }) => {
          const floor = present?.factsFor(siteId)?.stock;
          const refused = entries.some(({ change, state }) => change.id === changeId && state === 'refused');
          const end = refused ? (
            <Pill label="Refused" tone="error" />
          ) : undone ? (
            <Pill label="Undone" />
          ) : (
            <UndoButton changeId={changeId} />
          );
          return (
            floor && (
              <Row
                key={changeId}
                title={describeTransfers(floor, transfers)}
                detail={shortTime(new Date(at).toISOString())}
                end={end}
              />
            )
          );
        })}
      </Card>
    </>
  );
}
