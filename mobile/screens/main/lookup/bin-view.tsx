import { readBarcode } from '@fieldops/domain/barcode/reader';
import {
  brokenClaims,
  describeClaims,
  type FloorFacts,
  type FreeMoveDraft,
  type FreeMoveEvent,
  promptForFreeMove,
  stepFreeMove,
} from '@fieldops/domain/flows/free-move-flow';
import { mayType } from '@fieldops/domain/flows/verdict';
import { MISSES_BEFORE_TYPING } from '@fieldops/domain/limits';
import { binAtSite } from '@fieldops/domain/stock/transfers';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { PrintLabelsButton } from '@/components/print-labels-button';
import { HardwareScanner } from '@/components/scanner/hardware-scanner';
import { NextStep } from '@/components/scanner/next-step';
import { Viewfinder } from '@/components/scanner/viewfinder';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Words } from '@/components/words';
import { FREE_MOVE } from '@/stores/drafts';
import { advanceFreeMove, inTurn, useLastStep } from '@/stores/flows';
import { PostedCard } from '../move/line-cards';
import { KeypadSheet, TypeCodeSheet } from '@/components/scan-sheets';
import { BinContents, BinHistory } from './bin-details';
import { CarriedCard } from './carried-card';

/** A bin's stock and history, and the move without a task that starts from it. */
export function BinView({
  facts,
  draft,
  onBack,
}: {
  facts: FloorFacts;
  draft: FreeMoveDraft;
  onBack(): void;
}): ReactElement {
  const [sheet, setSheet] = useState<'type' | 'quantity'>();
  const [noCamera, setNoCamera] = useState(false);
  const [last, focused] = [useLastStep(), useIsFocused()];
  const { verdict, posted } = last.key === FREE_MOVE ? last : {};
  const { stock: floor, site } = facts;
  const bin = binAtSite(floor, draft.sourceId);
  const [active] = draft.carried;

  const close = (): void => setSheet(undefined);
  const send = (event: FreeMoveEvent): void => {
    close();
    inTurn(FREE_MOVE, () => advanceFreeMove(event));
  };
  const scanOf = (code: string, typed: boolean = false): FreeMoveEvent => ({
    type: 'scan',
    scan: readBarcode(code, floor.index),
    typed,
  });
  const typing = noCamera || mayType(draft);
  const cannotScan = (): void => {
    if (!typing) send({ type: 'cannot-scan' });
    if (typing || draft.misses + 1 >= MISSES_BEFORE_TYPING) setSheet('type');
  };
  const take = (itemId: string): void =>
    send({ type: 'quantity', itemId, qty: draft.carried.find((load) => load.itemId === itemId)?.qty ?? 1 });
  const footer = (
    <>
      <NextStep prompt={promptForFreeMove(draft, floor)} verdict={verdict} />
      <Across>
        <Button grow kind="plain" label={typing ? 'Type the code' : "Can't scan"} onPress={cannotScan} />
        {active ? (
          <Button grow kind="plain" label="Put back" onPress={() => send({ type: 'put-back' })} />
        ) : (
          <Button
            grow
            kind="plain"
            label="Move everything"
            disabled={floor.unitsIn(bin.id) === 0}
            onPress={() => send({ type: 'everything' })}
          />
        )}
      </Across>
    </>
  );
  return (
    <Screen title={`Bin ${bin.code}`} subtitle={site.name} onBack={onBack} footer={footer}>
      {focused && (
        <Viewfinder
          tone={verdict?.tone}
          wants={(code) => !sheet && stepFreeMove(draft, scanOf(code), facts).verdict?.tone !== 'wrong'}
          take={(code) => sheet || send(scanOf(code))}
          onDenied={setNoCamera}
        />
      )}
      {focused && sheet !== 'type' && <HardwareScanner onCode={(code) => send(scanOf(code))} />}
      {posted && <PostedCard posted={posted} />}
      {active && (
        <CarriedCard
          key={active.itemId}
          draft={draft}
          active={active}
          floor={floor}
          onQuantity={(qty) => send({ type: 'quantity', itemId: active.itemId, qty })}
          onKeypad={() => setSheet('quantity')}
        />
      )}
      <BinContents bin={bin} floor={floor} onItem={take} />
      <BinHistory binId={bin.id} />
      <PrintLabelsButton label="Print label" siteId={site.id} locationId={bin.id} />
      {sheet === 'type' && <TypeCodeSheet onCode={(code) => send(scanOf(code, true))} onClose={close} />}
      {sheet === 'quantity' && active && (
        <KeypadSheet
          title="Quantity"
          least={1}
          most={floor.onHand(bin.id, active.itemId)}
          onNumber={(qty) => send({ type: 'quantity', itemId: active.itemId, qty })}
          onClose={close}
        />
      )}
      {draft.heldDestinationId && (
        <Sheet title="This stock is promised" onClose={() => send({ type: 'take-promised', confirmed: false })}>
          <Words>{describeClaims(brokenClaims(draft, floor))}. That work will come up short.</Words>
          <Button label="Move it anyway" onPress={() => send({ type: 'take-promised', confirmed: true })} />
        </Sheet>
      )}
    </Screen>
  );
}
