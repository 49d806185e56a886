import { stockApi } from '@fieldops/domain/api/stock';
import type { Location } from '@fieldops/domain/catalog';
import { binIdsOf } from '@fieldops/domain/changes/change';
import { describeClaims } from '@fieldops/domain/flows/free-move-flow';
import { PAGE_SIZE } from '@fieldops/domain/limits';
import type { Floor } from '@fieldops/domain/stock/floor';
import { roomIn } from '@fieldops/domain/stock/transfers';
import { figure } from '@fieldops/domain/words';
import { memo, type ReactElement } from 'react';
import { Across, Card, Pill, Row } from '@/components/card';
import { FiguresCard } from '@/components/figures-card';
import { MovementRow } from '@/components/movement-row';
import { UndoButton } from '@/components/undo-button';
import { Words } from '@/components/words';
import { useServerQuery } from '@/hooks/use-server';
import { usePhone } from '@/stores/session';

interface BinProps {
  bin: Location;
  floor: Floor;
  onItem(itemId: string): void;
}

function BinContents({ bin, floor, onItem }: BinProps): ReactElement {
  const contents = floor.contents(bin.id);
  return (
    <>
      <FiguresCard
        figures={[
          { label: 'Items', value: figure(contents.length) },
          { label: 'Units', value: figure(floor.unitsIn(bin.id)) },
          { label: 'Room', value: bin.capacity === null ? 'No limit' : figure(roomIn(floor, bin)) },
        ]}
      />
      {bin.blocked && (
        <Across>
          <Pill tone="error" label="Blocked: stock may only leave" />
        </Across>
      )}
      <Words kind="label">In this bin</Words>
      <Card>
        {contents.length === 0 && <Words kind="small">Nothing is on record here.</Words>}
        {contents.slice(0, PAGE_SIZE).map(({ itemId, qty }) => (
          <Row
            key={itemId}
            title={floor.item(itemId)?.name ?? ''}
            detail={[floor.item(itemId)?.sku, describeClaims(floor.claimsOn(bin.id, itemId))]
              .filter(Boolean)
              .join(' · ')}
            end={<Words kind="header">{qty}</Words>}
            onPress={() => onItem(itemId)}
          />
        ))}
        {contents.length > PAGE_SIZE && (
          <Words kind="small">And {contents.length - PAGE_SIZE} more. Scan one to move it.</Words>
        )}
      </Card>
    </>
  );
}

const HISTORY_SHOWN = 15;

function BinHistory({ binId }: { binId: string }): ReactElement {
  const history = useServerQuery(stockApi.movements, { query: { locationId: binId } });
  // A change to the queue brings a new floor, and so draws this again, after its verdict.
  const waiting = usePhone
    .getState()
    .entries.filter(({ change, state }) => state === 'waiting' && binIdsOf(change).includes(binId));
  return (
    <>
      <Words kind="label">History</Words>
      <Card>
        {waiting
          .slice(-HISTORY_SHOWN)
          .reverse()
          .map(({ change, summary }) => (
            <Row key={change.id} title={summary} detail="Waiting to send" />
          ))}
        {history.data?.movements.slice(0, HISTORY_SHOWN).map((movement) => (
          <MovementRow key={movement.id} movement={movement} binId={binId}>
            <UndoButton changeId={movement.changeId} />
          </MovementRow>
        ))}
        {history.isPending && <Words kind="small">Loading…</Words>}
        {history.isError && <Words kind="small">The full history needs a connection.</Words>}
        {history.data?.movements.length === 0 && waiting.length === 0 && (
          <Words kind="small">Nothing has moved here yet.</Words>
        )}
      </Card>
    </>
  );
}

export const BinDetails = memo(function BinDetails(props: BinProps): ReactElement {
  return (
    <>
      <BinContents {...props} />
      <BinHistory binId={props.bin.id} />
    </>
  );
});
