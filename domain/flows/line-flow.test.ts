import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBarcode } from '../barcode/reader';
import type { Intent } from '../changes/change';
import { previewIntent } from '../changes/plan';
import { totalUnits } from '../stock/transfers';
import type { TaskType } from '../tasks/task';
import { CARTON, factsWith, type LinePlan, taskWith } from '../testing/floor';
import { type LineEvent, resumeLine, stepLine } from './line-flow';
import { mayType, type Verdict } from './verdict';

const TEN_TAPE: LinePlan = ['Tape', 'A', 'B', 10];

/** Plays codes and taps as the phone does, saving each intent before the next event. */
function play(events: (string | LineEvent)[], { type = 'move' as TaskType, lines = [TEN_TAPE], tape = 20 } = {}) {
  const facts = { ...factsWith({ Tape: tape, Glue: 5 }), task: taskWith(type, lines) };
  let draft = resumeLine(facts.task, null);
  let verdict: Verdict | undefined;
  const intents: Intent[] = [];
  for (const event of events) {
    if (!draft) break;
    const step = stepLine(
      draft,
      typeof event === 'string' ? { type: 'scan', scan: readBarcode(event, facts.stock.index), typed: false } : event,
      facts,
    );
    if (step.intent) {
      const plan = previewIntent(step.intent, facts);
      facts.stock.apply(plan.transfers);
      facts.task = plan.task ?? facts.task;
      intents.push(step.intent);
    }
    // Every draft passes through storage, as it does across a restart.
    draft = resumeLine(facts.task, JSON.parse(JSON.stringify(step.draft)));
    verdict = step.verdict;
  }
  return { ...facts, draft, verdict, intents };
}

test('three scans move a line and complete its task', () => {
  expect(play(['A', 'Tape'])).toMatchObject({ draft: { stage: 'destination', qty: 10 }, intents: [] });
  expect(play(['A', 'Tape', 'B'])).toMatchObject({
    verdict: { tone: 'right', title: 'Moved 10 × Tape' },
    intents: [{ kind: 'line', itemId: 'Tape', fromLocationId: 'A', toLocationId: 'B', qty: 10 }],
    task: { status: 'completed' },
  });
});

test.each([
  [['Tape'], 'source', 'That is Tape. Scan A.'],
  [['B'], 'source', 'That is B. Scan A.'],
  [['A', 'Glue'], 'item', 'That is Glue. Scan Tape.'],
  [['A', 'Tape', 'C'], 'destination', 'That is C. Scan B.'],
  [['A', 'Tape', '???'], 'destination', '??? is not a known code. Scan B.'],
])('%j stays at the %s step: %s', (codes, stage, detail) => {
  expect(play(codes)).toMatchObject({
    draft: { stage, misses: 1 },
    verdict: { tone: 'wrong', title: 'Wrong item/location', detail },
    intents: [],
  });
});

test.each([
  ['A', 'A is the source. Scan another bin.'],
  ['SHUT', 'SHUT is blocked. Use another bin.'],
  ['SMALL', 'SMALL has room for only 3.'],
])('a line with no set destination refuses %s', (code, detail) => {
  expect(play(['A', 'Tape', code], { lines: [['Tape', 'A', null, 10]] })).toMatchObject({
    verdict: { detail },
    intents: [],
  });
});

test("typing opens after two failed scans, Can't scan included, and closes on a right one", () => {
  const cannot = { type: 'cannot-scan' } as const;
  expect([['B'], ['B', cannot], ['B', cannot, 'A']].map((events) => mayType(play(events).draft!))).toEqual([
    false,
    true,
    false,
  ]);
});

test('the source must hold the item, and the quantity stops at what it holds', () => {
  expect(play(['A'], { tape: 0 })).toMatchObject({
    draft: { stage: 'source' },
    verdict: { detail: 'A holds no Tape.' },
  });
  expect(play(['A'], { tape: 3 }).verdict?.tone).toBe('warning');
  expect(play(['A', 'Tape', { type: 'quantity', qty: 4 }], { tape: 3 })).toMatchObject({
    draft: { qty: 3 },
    verdict: { title: 'Not enough stock' },
  });
  expect(play(['A', CARTON])).toMatchObject({ draft: { qty: 10 }, verdict: { title: 'Take only 10' } });
});

test('4 of 10, then the rest, is 10 in all', () => {
  expect(play(['A', 'Tape', { type: 'quantity', qty: 4 }, 'B', 'A', 'Tape', 'B'])).toMatchObject({
    intents: [{ qty: 4 }, { qty: 6 }],
    task: { status: 'completed' },
  });
});

test('a line ends short with a reason, with some found or none', () => {
  const short = { type: 'short', found: 7, reason: 'Damaged' } as const;
  expect(play(['A', 'Tape', short, 'B']).task.lines).toMatchObject([
    { state: 'short', doneQty: 7, shortReason: 'Damaged' },
  ]);
  expect(play([{ ...short, found: 0 }]).task).toMatchObject({
    status: 'completed',
    lines: [{ state: 'short', doneQty: 0 }],
  });
});

test('what a full bin cannot take goes to another', () => {
  expect(play(['A', 'Tape', { type: 'bin-full', fits: 4 }, 'B', 'C']).intents).toMatchObject([
    { qty: 4, toLocationId: 'B' },
    { qty: 6, toLocationId: 'C', divertReason: expect.any(String) },
  ]);
});

test('the worker chooses the order of the lines', () => {
  expect(play(['A', 'Glue', 'C'], { lines: [TEN_TAPE, ['Glue', 'A', 'C', 2]] })).toMatchObject({
    intents: [{ lineId: 'line2', qty: 2 }],
    draft: { lineId: 'line1', stage: 'source' },
  });
});

test.each([
  ['putaway', ['Tape', null, 'B', 5], ['Tape', 'B']],
  ['pick', ['Tape', 'A', null, 5], ['A', 'Tape']],
] satisfies [TaskType, LinePlan, string[]][])('a %s posts on confirm', (type, line, codes) => {
  expect(play(codes, { type, lines: [line] })).toMatchObject({ draft: { stage: 'confirm' }, intents: [] });
  expect(play([...codes, { type: 'confirm' }], { type, lines: [line] }).task.lines).toMatchObject([
    { state: 'done', doneQty: 5 },
  ]);
});

test('no run of scans and taps makes or loses stock, or takes more than a line expects', () => {
  const qty = fc.integer({ min: 0, max: 14 });
  const anything = fc.oneof(
    fc.constantFrom('A', 'B', 'C', 'SMALL', 'SHUT', 'Tape', 'Glue', CARTON, '???'),
    qty.map((each): LineEvent => ({ type: 'quantity', qty: each })),
    qty.map((fits): LineEvent => ({ type: 'bin-full', fits })),
    qty.map((found): LineEvent => ({ type: 'short', found, reason: 'Missing' })),
  );
  // Noise alone would seldom reach a destination, so it is mixed into whole trips.
  const trip = fc
    .tuple(fc.array(anything, { maxLength: 3 }), fc.constantFrom('B', 'C', 'SMALL'))
    .map(([noise, to]) => ['A', 'Tape', ...noise, to]);
  let moved = 0;
  const property = fc.property(fc.array(trip), qty, (trips, tape) => {
    const { stock, task } = play(trips.flat(), { tape, lines: [TEN_TAPE, ['Tape', 'A', null, 4]] });
    const done = totalUnits(task.lines.map(({ doneQty }) => ({ qty: doneQty })));
    expect(totalUnits(stock.whereabouts('Tape'))).toBe(tape);
    expect(stock.onHand('A', 'Tape')).toBe(tape - done);
    expect(task.lines.filter((line) => line.doneQty > line.expectedQty)).toEqual([]);
    expect(stock.unitsIn('SMALL')).toBeLessThanOrEqual(3);
    expect(stock.unitsIn('SHUT')).toBe(0);
    moved += done;
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
  expect(moved).toBeGreaterThan(500);
});
