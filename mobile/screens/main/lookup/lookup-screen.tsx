import { promptForFreeMove, stepFreeMove } from '@fieldops/domain/flows/free-move-flow';
import { binCode } from '@fieldops/domain/stock/transfers';
import { type ReactElement, useEffect, useState } from 'react';
import { Across } from '@/components/card';
import { ScanScreen } from '@/components/scanner/scan-screen';
import { SiteChoices } from '@/components/site-choices';
import type { RouteProps } from '@/constants/routes';
import { useLastStepOf } from '@/hooks/use-last-step';
import { useScanAnything } from '@/hooks/use-scan-anything';
import { type ScanTaker, useScanInput } from '@/hooks/use-scan-input';
import { FREE_MOVE, keepDraft, useDrafts } from '@/stores/drafts';
import { scanEvent, sendToFreeMove, type StandingFreeMove, standingFreeMove } from '@/stores/flows';
import { PostedCard } from '../move/line-cards';
import { BinAction, BinView, CarriedKeypad, PromisedSheet } from './bin-view';
import { ItemPlaces } from './item-places';

const PROMPT = { title: 'Scan a bin or an item', detail: 'See its stock, or move it now' };
const SECOND_TRY = { title: 'Try once more', detail: PROMPT.title };

function closeBin(): void {
  if (standingFreeMove()?.draft.carried.length === 0) void keepDraft(FREE_MOVE, undefined);
}

function moveTaker({ facts, draft }: StandingFreeMove): ScanTaker {
  return {
    misses: draft.misses,
    wants: (code) => stepFreeMove(draft, scanEvent(facts, code), facts).verdict?.tone !== 'wrong',
    onCode: (code, typed) => sendToFreeMove(() => scanEvent(facts, code, typed)),
    onCannotScan: () => sendToFreeMove(() => ({ type: 'cannot-scan' })),
  };
}

/** Shows where a scanned item is, or opens a scanned bin for a move without a task. One camera serves both. */
export function LookupScreen({ route, navigation }: RouteProps<'Lookup'>): ReactElement {
  const { facts, read, scan, openBin } = useScanAnything();
  const { verdict, posted, saved } = useLastStepOf(FREE_MOVE);
  const [misses, setMisses] = useState(0);
  const [keypad, setKeypad] = useState(false);
  useDrafts((state) => state[FREE_MOVE]);
  useEffect(() => closeBin, []);
  const move = standingFreeMove();
  const lookupTaker: ScanTaker = {
    misses,
    wants: (code) => read(code).kind !== 'unknown',
    onCode: (code, typed) => {
      setMisses(read(code).kind === 'unknown' ? misses + 1 : 0);
      scan(code, typed);
    },
    onCannotScan: () => setMisses(misses + 1),
  };
  const taker = move ? moveTaker(move) : lookupTaker;
  const { camera, keyboard, typeButton } = useScanInput({
    ...taker,
    tone: verdict?.tone,
    covered: keypad,
    onCode: (code, typed) => {
      setKeypad(false);
      taker.onCode(code, typed);
    },
  });

  const item = facts?.stock.item(route.params.itemId ?? '');
  const prompt = move ? promptForFreeMove(move.draft, move.facts.stock) : misses === 1 ? SECOND_TRY : PROMPT;
  const actions = (
    <Across>
      {typeButton}
      {move && <BinAction {...move} />}
    </Across>
  );
  const overlays = (
    <>
      {keyboard}
      {move && keypad && <CarriedKeypad {...move} onClose={() => setKeypad(false)} />}
      {move && <PromisedSheet {...move} />}
    </>
  );
  return (
    <ScanScreen
      title={move ? `Bin ${binCode(move.facts.stock, move.draft.sourceId)}` : (item?.name ?? 'Look up')}
      subtitle={(move?.facts ?? facts)?.site.name}
      onBack={navigation.goBack}
      step={{ prompt, verdict, saved }}
      actions={actions}
      overlays={overlays}
    >
      {camera}
      {move && posted && <PostedCard posted={posted} />}
      {move ? <BinView {...move} onKeypad={() => setKeypad(true)} /> : <SiteChoices />}
      {!move && facts && item && <ItemPlaces item={item} floor={facts.stock} onBin={(binId) => openBin(binId, true)} />}
    </ScanScreen>
  );
}
