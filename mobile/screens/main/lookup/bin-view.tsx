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
import { binAtSite } from '@fieldops/domain/stock/transfers';
import { type ReactElement, useState } from 'react';
import { AfterVerdict } from '@/components/after-verdict';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { PrintLabelsButton } from '@/components/print-labels-button';
import { KeypadSheet } from '@/components/scan-sheets';
import { NextStep } from '@/components/scanner/next-step';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Words } from '@/components/words';
import { useScanInput } from '@/hooks/use-scan-input';
import { FREE_MOVE } from '@/stores/drafts';
import { advanceFreeMove, inTurn, standingFreeMove, useLastStep } from '@/stores/flows';
import { useOverrideQuestion } from '@/stores/override';
import { PostedCard } from '../move/line-cards';
import { BinDetails } from './bin-details';
import { CarriedCard } from './carried-card';

function take(itemId: string): void {
  inTurn(FREE_MOVE, () => {
    const qty = standingFreeMove()?.draft.carried.find((load) => load.itemId === itemId)?.qty ?? 1;
    return advanceFreeMove({ type: 'quantity', itemId, qty });
  });
}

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
  const [keypad, setKeypad] = useState(false);
  const overriding = useOverrideQuestion((state) => !!state.question);
  const last = useLastStep();
  const { verdict, posted } = last.key === FREE_MOVE ? last : {};
  const { stock: floor, site } = facts;
  const bin = binAtSite(floor, draft.sourceId);
  const [active] = draft.carried;

  const close = (): void => setKeypad(false);
  const send = (event: FreeMoveEvent): void => {
    close();
    inTurn(FREE_MOVE, () => advanceFreeMove(event));
  };
  const scanOf = (code: string, typed: boolean = false): FreeMoveEvent => ({
    type: 'scan',
    scan: readBarcode(code, floor.index),
    typed,
  });
  const { scanner, typeButton } = useScanInput({
    misses: draft.misses,
    tone: verdict?.tone,
    covered: keypad,
    wants: (code) => stepFreeMove(draft, scanOf(code), facts).verdict?.tone !== 'wrong',
    onCode: (code, typed) => send(scanOf(code, typed)),
    onCannotScan: () => send({ type: 'cannot-scan' }),
  });
  const footer = (
    <>
      <NextStep prompt={promptForFreeMove(draft, floor)} verdict={verdict} />
      <Across>
        {typeButton}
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
      {scanner}
      {posted && <PostedCard posted={posted} />}
      <AfterVerdict>
        {active && (
          <CarriedCard
            key={active.itemId}
            draft={draft}
            active={active}
            floor={floor}
            onQuantity={(qty) => send({ type: 'quantity', itemId: active.itemId, qty })}
            onKeypad={() => setKeypad(true)}
          />
        )}
        <BinDetails bin={bin} floor={floor} onItem={take} />
        <PrintLabelsButton label="Print label" siteId={site.id} locationId={bin.id} />
      </AfterVerdict>
      {keypad && active && (
        <KeypadSheet
          title="Quantity"
          least={1}
          most={floor.onHand(bin.id, active.itemId)}
          onNumber={(qty) => send({ type: 'quantity', itemId: active.itemId, qty })}
          onClose={close}
        />
      )}
      {draft.heldDestinationId && !overriding && (
        <Sheet title="This stock is promised" onClose={() => send({ type: 'take-promised', confirmed: false })}>
          <Words>{describeClaims(brokenClaims(draft, floor))}. That work will come up short.</Words>
          <Button label="Move it anyway" onPress={() => send({ type: 'take-promised', confirmed: true })} />
        </Sheet>
      )}
    </Screen>
  );
}
