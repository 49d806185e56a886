import { describeReturn } from '@fieldops/domain/changes/describe';
import { previewIntent } from '@fieldops/domain/changes/plan';
import { orRefusal, Refusal } from '@fieldops/domain/refusals';
import { type ReactElement, useState } from 'react';
import { usePhoneLater } from '@/hooks/use-phone-later';
import { confirm } from '@/stores/confirm';
import { FREE_MOVE } from '@/stores/drafts';
import { announceUndone, inTurn } from '@/stores/steps';
import { isRecent, keepRecentMove, useRecentMoves } from '@/stores/recent-moves';
import { Button } from './button';
import { Sheet } from './sheet';
import { Trouble } from './states';
import { Words } from './words';

/** Reverses one of the worker's own recent moves, online or off. Shows nothing for any other. */
export function UndoButton({ changeId }: { changeId: string | null }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const move = useRecentMoves((state) => state.moves.find((each) => each.changeId === changeId));
  const { present, entries } = usePhoneLater();
  const facts = move && present?.factsFor(move.siteId, move.taskId);
  const refused = entries.some(({ change, state }) => change.id === changeId && state === 'refused');
  if (!move || !facts || move.undone || refused || !isRecent(move)) return null;
  if (!open) return <Button kind="plain" label="Undo" onPress={() => setOpen(true)} />;

  const intent = { kind: 'undo', changeId: move.changeId } as const;
  const plan = orRefusal(() => previewIntent(intent, { ...facts, pastMove: move }));
  const key = move.taskId ?? FREE_MOVE;
  const undo = (): void => {
    setOpen(false);
    inTurn(key, async () => {
      await confirm(intent, move.siteId, undefined, move);
      keepRecentMove({ ...move, undone: true });
      announceUndone(key);
    });
  };
  return (
    <Sheet title="Undo this move" onClose={() => setOpen(false)}>
      {plan instanceof Refusal ? (
        <Trouble error={plan} />
      ) : (
        <>
          <Words kind="header">{describeReturn(facts.stock, move.transfers)}</Words>
          <Button label="Undo the move" onPress={undo} />
        </>
      )}
    </Sheet>
  );
}
