import { brokenClaims, describeClaims, type FreeMoveEvent } from '@fieldops/domain/flows/free-move-flow';
import { binAtSite } from '@fieldops/domain/stock/transfers';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { PrintLabelsButton } from '@/components/print-labels-button';
import { KeypadSheet } from '@/components/scan-sheets';
import { Sheet } from '@/components/sheet';
import { Words } from '@/components/words';
import { sendToFreeMove, type StandingFreeMove } from '@/stores/flows';
import { useOverrideQuestion } from '@/stores/override';
import { BinDetails } from './bin-details';
import { CarriedCard } from './carried-card';

// The parts of the look-up screen once a bin is open, and a move without a task can start from it.

function send(event: FreeMoveEvent): void {
  sendToFreeMove(() => event);
}

function take(itemId: string): void {
  sendToFreeMove(({ draft }) => {
    const qty = draft.carried.find((load) => load.itemId === itemId)?.qty ?? 1;
    return { type: 'quantity', itemId, qty };
  });
}

export function BinView({ facts, draft, onKeypad }: StandingFreeMove & { onKeypad(): void }): ReactElement {
  const { stock: floor, site } = facts;
  const [active] = draft.carried;
  return (
    <>
      {active && (
        <CarriedCard
          key={active.itemId}
          draft={draft}
          active={active}
          floor={floor}
          onQuantity={(qty) => send({ type: 'quantity', itemId: active.itemId, qty })}
          onKeypad={onKeypad}
        />
      )}
      <BinDetails bin={binAtSite(floor, draft.sourceId)} floor={floor} onItem={take} />
      <PrintLabelsButton label="Print label" siteId={site.id} locationId={draft.sourceId} />
    </>
  );
}

export function BinAction({ facts, draft }: StandingFreeMove): ReactElement {
  if (draft.carried.length > 0)
    return <Button grow kind="plain" label="Put back" onPress={() => send({ type: 'put-back' })} />;
  const empty = facts.stock.unitsIn(draft.sourceId) === 0;
  return (
    <Button grow kind="plain" label="Move everything" disabled={empty} onPress={() => send({ type: 'everything' })} />
  );
}

export function CarriedKeypad({ facts, draft, onClose }: StandingFreeMove & { onClose(): void }): ReactElement | null {
  const itemId = draft.carried[0]?.itemId;
  if (!itemId) return null;
  const set = (qty: number): void => {
    onClose();
    send({ type: 'quantity', itemId, qty });
  };
  return (
    <KeypadSheet
      title="Quantity"
      least={1}
      most={facts.stock.onHand(draft.sourceId, itemId)}
      onNumber={set}
      onClose={onClose}
    />
  );
}

export function PromisedSheet({ facts, draft }: StandingFreeMove): ReactElement | null {
  const overriding = useOverrideQuestion((state) => !!state.question);
  if (!draft.heldDestinationId || overriding) return null;
  return (
    <Sheet title="This stock is promised" onClose={() => send({ type: 'take-promised', confirmed: false })}>
      <Words>{describeClaims(brokenClaims(draft, facts.stock))}. That work will come up short.</Words>
      <Button label="Move it anyway" onPress={() => send({ type: 'take-promised', confirmed: true })} />
    </Sheet>
  );
}
