import type { Scan } from '@fieldops/domain/barcode/reader';
import { type FloorFacts, startFreeMove } from '@fieldops/domain/flows/free-move-flow';
import { taskStartedBy } from '@fieldops/domain/flows/home-scan';
import { runsByLines } from '@fieldops/domain/flows/line-flow';
import { right, unknownCode } from '@fieldops/domain/flows/verdict';
import { useRoute } from '@react-navigation/native';
import { FREE_MOVE, keepDraft } from '@/stores/drafts';
import { readCode, scanEvent, sendToFreeMove, sendToLine, standingFreeMove, standingLine } from '@/stores/flows';
import { usePhone } from '@/stores/session';
import { announce, commitStep, inTurn } from '@/stores/steps';
import { useRoutes } from './use-routes';
import { useSite } from './use-site';

export interface AnyScanner {
  /** At the chosen site. Bin codes repeat between sites, so no other is tried. */
  facts?: FloorFacts;
  read(code: string): Scan;
  scan(code: string, typed?: boolean): void;
  openBin(binId: string, typed?: boolean): void;
}

/** A scan outside any task: a task's source bin opens the task, another bin or an item is looked up. */
export function useScanAnything(): AnyScanner {
  const [routes, { site }] = [useRoutes(), useSite()];
  const present = usePhone((state) => state.present);
  const facts = site && present?.factsFor(site.id);
  const read = (code: string): Scan => readCode(facts, code);
  const afterTask = useRoute().name === 'Work';
  const lookUp = (itemId?: string): void =>
    afterTask ? routes.replace('Lookup', { itemId }) : routes.navigate('Lookup', { itemId });

  const openBin = (binId: string, typed: boolean = false): void => {
    if (!facts) return;
    const verdict = right(facts.stock.location(binId)?.code ?? '');
    inTurn(FREE_MOVE, () => commitStep(FREE_MOVE, facts, { draft: startFreeMove(binId, typed), verdict }));
    lookUp();
  };

  const scan = (code: string, typed: boolean = false): void => {
    if (standingFreeMove()?.draft.carried.length) {
      sendToFreeMove((carrying) => scanEvent(carrying.facts, code, typed));
      return lookUp();
    }
    const found = read(code);
    const task = taskStartedBy(found, present?.tasks.filter(runsByLines) ?? []);
    if (task) {
      // With goods already in hand, the source is not the next step.
      if (!standingLine(task.id).draft?.qty) sendToLine(task.id, { type: 'scan', scan: found, typed });
      routes.popTo('Tabs');
      return routes.navigate('Work', { taskId: task.id });
    }
    if (found.kind === 'location') return openBin(found.location.id, typed);
    void keepDraft(FREE_MOVE, undefined);
    announce(FREE_MOVE, found.kind === 'item' ? right(found.item.name) : unknownCode(found));
    lookUp(found.kind === 'item' ? found.item.id : undefined);
  };
  return { facts, read, scan, openBin };
}
