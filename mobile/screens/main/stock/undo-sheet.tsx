import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { isUndoable, type Movement } from '@fieldops/domain/stock/ledger';
import { goods } from '@fieldops/domain/words';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useRef } from 'react';
import { Button } from '@/components/button';
import { Row } from '@/components/card';
import { PagedRows } from '@/components/paged-rows';
import { Sheet } from '@/components/sheet';
import { Trouble } from '@/components/states';
import { Words } from '@/components/words';
import { useServerList } from '@/hooks/use-server';
import { ask, refreshAll } from '@/stores/session';

function wayBack({ fromCode, toCode }: Movement): string {
  if (!fromCode) return `Take out of ${toCode}`;
  return toCode ? `Carry from ${toCode} back to ${fromCode}` : `Put back in ${fromCode}`;
}

export function UndoSheet({ movement, onClose }: { movement: Movement; onClose(): void }): ReactElement {
  const { siteId, actorId, changeId, at } = movement;
  // An undo reverses every item of the move, including those that the list's filters hide.
  const sameMoment = { siteId, actorId, since: at, before: new Date(Date.parse(at) + 1).toISOString() };
  const carried = useServerList(stockApi.movements, { query: sameMoment }, ({ movements }) =>
    movements.filter((other) => other.changeId === changeId && isUndoable(other.kind)),
  );
  // Kept until the server answers, so that a retry after a lost answer is the same change.
  const undoId = useRef<string>(undefined);
  const undo = useMutation({
    mutationFn: async () => {
      const sentAt = new Date().toISOString();
      undoId.current ??= randomUUID();
      const changes = [{ kind: 'undo', id: undoId.current, at: sentAt, changeId }];
      const [result] = (await ask(syncApi.push, { body: { sentAt, changes } })).results;
      undoId.current = undefined;
      if (result?.outcome !== 'applied') throw new Error(result?.detail ?? 'The move was not undone. Try again.');
    },
    onSuccess: onClose,
    onSettled: refreshAll,
  });
  return (
    <Sheet title="Undo this move?" onClose={onClose}>
      <PagedRows
        list={carried}
        empty={null}
        row={(each) => (
          <Row
            key={each.id}
            icon="return-down-back"
            tone="warning"
            title={goods(each.qty, each.itemName)}
            detail={wayBack(each)}
          />
        )}
      />
      <Words kind="small">
        The record changes at once, so have the goods carried back now. A move can be undone once.
      </Words>
      <Trouble error={undo.error} />
      <Button label="Undo the move" busy={undo.isPending} disabled={!carried.rows} onPress={() => undo.mutate()} />
      <Button kind="plain" label="Keep it" onPress={onClose} />
    </Sheet>
  );
}
