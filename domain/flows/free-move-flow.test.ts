import { expect, test } from 'vitest';
import { readBarcode } from '../barcode/reader';
import { CARTON, factsWith } from '../testing/floor';
import { type FreeMoveDraft, type FreeMoveEvent, startFreeMove, stepFreeMove } from './free-move-flow';
import type { Step } from './verdict';

/** The last step after scanning bin A, then these codes and taps. */
function play(events: (string | FreeMoveEvent)[], facts = factsWith({ Tape: 40, Glue: 1 })): Step<FreeMoveDraft> {
  return events.reduce<Step<FreeMoveDraft>>(
    ({ draft }, event) =>
      stepFreeMove(
        draft,
        typeof event === 'string' ? { type: 'scan', scan: readBarcode(event, facts.stock.index), typed: false } : event,
        facts,
      ),
    { draft: startFreeMove('A') },
  );
}

test('a scan takes one unit, a carton its quantity, and the whole bin only when asked', () => {
  expect(play(['Tape']).draft.carried).toEqual([{ itemId: 'Tape', qty: 1 }]);
  expect(play(Array(10).fill('Tape')).draft.carried).toEqual([{ itemId: 'Tape', qty: 10 }]);
  expect(play(['Tape', CARTON]).draft.carried).toEqual([{ itemId: 'Tape', qty: 13 }]);
  expect(play([{ type: 'everything' }]).draft.carried).toEqual([
    { itemId: 'Tape', qty: 40 },
    { itemId: 'Glue', qty: 1 },
  ]);
});

test('the destination posts all that is carried', () => {
  const { intent, draft } = play(['Glue', { type: 'quantity', itemId: 'Tape', qty: 4 }, 'B']);
  expect(intent).toEqual({
    kind: 'move',
    fromLocationId: 'A',
    toLocationId: 'B',
    items: [
      { itemId: 'Tape', qty: 4 },
      { itemId: 'Glue', qty: 1 },
    ],
  });
  expect(draft).toEqual(startFreeMove('A'));
});

test('with empty hands, a bin is the new source', () => {
  const { intent, draft } = play(['Tape', { type: 'put-back' }, 'B']);
  expect([intent, draft]).toEqual([undefined, startFreeMove('B')]);
});

test.each([
  [[CARTON, 'A'], 'A is the source. Scan another bin.'],
  [[CARTON, 'SHUT'], 'SHUT is blocked. Use another bin.'],
  [[CARTON, 'SMALL'], 'SMALL has room for only 3.'],
  [['Glue', 'Glue'], 'Only 1 × Glue remains in A.'],
])('%j is refused and the goods stay in hand', (codes, detail) => {
  const { intent, verdict, draft } = play(codes);
  expect([intent, verdict?.detail, draft.carried]).toEqual([undefined, detail, play(codes.slice(0, 1)).draft.carried]);
});

test('promised stock moves only once the worker confirms', () => {
  const facts = factsWith({ Tape: 15 });
  facts.stock.claims.push({
    lineId: 'line',
    taskId: 'task',
    taskType: 'pick',
    taskNumber: 7,
    locationId: 'A',
    itemId: 'Tape',
    qty: 5,
  });
  const answer = (confirmed: boolean) => play([CARTON, 'B', { type: 'take-promised', confirmed }], facts).intent;
  expect(play(['Tape', 'B'], facts).intent).toMatchObject({ toLocationId: 'B' });
  expect(play([CARTON, 'B'], facts).verdict).toMatchObject({ tone: 'warning', detail: '5 promised to Pick #7' });
  expect(answer(false)).toBeUndefined();
  expect(answer(true)).toMatchObject({ toLocationId: 'B', items: [{ qty: 12 }] });
});
