import { expect, test } from 'vitest';
import type { Intent } from '../changes/change';
import { previewIntent } from '../changes/plan';
import { factsWith, type LinePlan, taskWith } from '../testing/floor';
import { closingIntents, NEW_PICKUP, type PickupEvent, stepPickup } from './pickup-flow';
import { mayType, WRONG_SCAN } from './verdict';

/** Each intent goes through the rules that the server runs. */
function pickupOf(...barcodes: string[]) {
  const blank = taskWith(
    'pickup',
    barcodes.map((): LinePlan => ['', null, null, 1]),
  );
  const lines = blank.lines.map((line, at) => ({ ...line, itemId: null, packageBarcode: barcodes[at]! }));
  const apply = (intent: Intent) => (run.task = previewIntent(intent, { ...factsWith({}), task: run.task }).task!);
  const send = (event: PickupEvent) => {
    const step = stepPickup(run.draft, event, run.task);
    run.draft = step.draft;
    if (step.intent) apply(step.intent);
    return step;
  };
  const run: { task: typeof blank; draft: typeof NEW_PICKUP } = { task: { ...blank, lines }, draft: NEW_PICKUP };
  return {
    run,
    send,
    scan: (code: string, typed = false) => send({ type: 'scan', code, typed }),
    confirm: () => closingIntents(run.draft, run.task).forEach(apply),
    states: () => [run.task.status, ...run.task.lines.map(({ state, shortReason }) => shortReason ?? state)],
  };
}

test('packages scan in any order, and Confirm waits for the last', () => {
  const { scan, confirm, states } = pickupOf('P1', 'P2');
  scan('P2');
  confirm();
  expect(states()).toEqual(['in_progress', 'pending', 'done']);
  scan(']C0P1');
  confirm();
  expect(states()).toEqual(['completed', 'done', 'done']);
});

test('a package scanned twice counts once, and is no failed scan', () => {
  const { scan } = pickupOf('P1', 'P2');
  scan('P1');
  expect(scan('P1')).toEqual({ draft: NEW_PICKUP, verdict: expect.objectContaining({ title: 'Already scanned' }) });
});

test('two failed scans allow typing one package, which is marked as typed', () => {
  const { run, send, scan } = pickupOf('P1', 'P2');
  expect(scan('P9').verdict).toEqual({ tone: 'wrong', title: WRONG_SCAN, detail: 'P9 is not on this pickup.' });
  expect(mayType(run.draft)).toBe(false);
  send({ type: 'cannot-scan' });
  expect(mayType(run.draft)).toBe(true);
  expect(scan('P1', true).intent?.typed).toBe(true);
  expect(mayType(run.draft)).toBe(false);
  expect(scan('P2').intent?.typed).toBe(false);
});

test('each missing package needs its own reason, and the last one given counts', () => {
  const { send, confirm, states } = pickupOf('P1', 'P2');
  send({ type: 'missing', barcode: 'P1', reason: 'Not at the hub' });
  confirm();
  expect(states()).toEqual(['assigned', 'pending', 'pending']);
  send({ type: 'missing', barcode: 'P1', reason: 'Not ready yet' });
  send({ type: 'missing', barcode: 'P2', reason: 'Damaged' });
  confirm();
  expect(states()).toEqual(['completed', 'Not ready yet', 'Damaged']);
});

test('a missing package that turns up is collected after all', () => {
  const { run, send, scan, confirm, states } = pickupOf('P1');
  send({ type: 'missing', barcode: 'P1', reason: 'Not at the hub' });
  scan('P1');
  confirm();
  expect([states(), run.draft.missing]).toEqual([['completed', 'done'], []]);
});
