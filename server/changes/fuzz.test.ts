import { stockApi } from '@fieldops/domain/api/stock';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import type { Change, Outcome } from '@fieldops/domain/changes/change';
import { MINUTE_MS } from '@fieldops/domain/limits';
import { FULL_COUNT } from '@fieldops/domain/testing/full-count';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { iso } from '../db/time';
import { describeApi } from '../testing/server';
import { DELIVERY, HERE, stamp, uploadPhoto, Warehouse } from '../testing/warehouse';

const REQUESTS = FULL_COUNT ? 1000 : 60;
const DEPTH = 20_000;

/** As JSON text, since some of these cannot be written from a JavaScript value. */
const oddValue = fc.oneof(
  fc.constantFrom(
    '"\\u0000"',
    '"a\\u0000b"',
    '"\\ud800"',
    '"ab\\udc00"',
    '"\\udc00\\ud800"',
    '""',
    '" "',
    '"__proto__"',
  ),
  fc.constantFrom(
    '1e999',
    '-1e999',
    '1e308',
    '5e-324',
    '-0',
    '0',
    '-1',
    '0.5',
    '99999',
    '100000',
    '9223372036854775808',
  ),
  fc.constantFrom(
    '"1970-01-01T00:00:00+23:59"',
    '"9998-12-31T23:59:59.999999999-23:59"',
    '"0000-01-01T00:00:00Z"',
    '"+275760-09-13T00:00:00.000Z"',
    '"2027-02-30T00:00:00Z"',
    '"2016-12-31T23:59:60Z"',
  ),
  fc.constantFrom('null', 'true', '[]', '{}', '[null]', '{"toString":1,"length":1e9}', `"${'x'.repeat(10_000)}"`),
  fc.constantFrom('['.repeat(DEPTH) + ']'.repeat(DEPTH), '{"a":'.repeat(DEPTH) + '1' + '}'.repeat(DEPTH)),
  fc.json({ stringUnit: 'binary', maxDepth: 2 }).filter((text) => !text.includes('"__proto__":')),
);
const damage = fc.record({ where: fc.nat(), value: fc.oneof({ arbitrary: oddValue, weight: 3 }, fc.nat()) });
const request = fc.record({
  sentAt: fc.constantFrom(undefined, undefined, '1970-01-01T00:00:00+23:59', '9998-12-31T23:59:59-23:59'),
  changes: fc.array(fc.record({ which: fc.nat(), damages: fc.array(damage, { maxLength: 2 }) }), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  }),
});

function placesIn(holder: object): [holder: object, key: string][] {
  return Object.entries(holder).flatMap(([key, value]) => [
    [holder, key] as [object, string],
    ...(typeof value === 'object' && value ? placesIn(value) : []),
  ]);
}

/** Puts odd values in some of the change's fields. A number chooses a real id, which is then of the wrong thing. */
function damaged(change: Change, damages: { where: number; value: string | number }[], realIds: string[]): string {
  const copy = structuredClone(change);
  const places = placesIn(copy);
  damages.forEach(({ where }, index) => Reflect.set(...places[where % places.length]!, `@damage${index}`));
  return JSON.stringify(copy).replace(/"@damage(\d)"/g, (_, index) => {
    const { value } = damages[Number(index)]!;
    return typeof value === 'string' ? value : `"${realIds[value % realIds.length]}"`;
  });
}

/** A worker with three tasks, and a sound change of every kind to start from. */
async function freshWork(w: Warehouse) {
  w.worker = await w.person();
  const move = await w.assigned();
  const count = await w.assigned({ type: 'reconcile', lines: [{ fromLocationId: w.a.id }] });
  const delivery = await w.assigned(DELIVERY);
  const photoId = await uploadPhoto(w.worker, delivery);
  const [moved, where] = [w.move(1), { locationId: w.a.id, itemId: w.item.id }];
  const sound = (): Change[] => [
    moved,
    w.move(1),
    w.line(move, 1, { shortReason: 'Crushed', divertReason: 'Full' }),
    w.line(move, 2),
    stamp({ kind: 'undo', changeId: moved.id }),
    stamp({ kind: 'shortfall', ...where }),
    stamp({
      kind: 'counts',
      taskId: count.id,
      entries: [{ ...where, countedQty: 5, at: iso() }],
      visitedIds: [w.a.id],
    }),
    stamp({ kind: 'status', taskId: delivery.id, to: 'in_progress' }),
    stamp({ kind: 'arrived', taskId: delivery.id }),
    stamp({ kind: 'delivered', taskId: delivery.id, photoId, name: 'Customer 1', code: DELIVERY.otp }),
    stamp({ kind: 'failed', taskId: delivery.id, photoId, reason: 'other', text: 'Road closed' }),
  ];
  const tasks = [move, count, delivery];
  const realIds = [...tasks, ...tasks.map(({ lines }) => lines[0]!), w.a, w.b, w.item, w.site, moved].map(
    ({ id }) => id,
  );
  return { sound, tasks, realIds };
}

describeApi('damaged changes', (server) => {
  test(
    `${REQUESTS} batches get a result for each change, the same when sent again`,
    { timeout: 20 * MINUTE_MS },
    async ({ annotate }) => {
      const w = await Warehouse.open(server, 99_999);
      const outcomes: Outcome[] = [];
      const property = fc.asyncProperty(request, async ({ sentAt = iso(), changes }) => {
        const { sound, tasks, realIds } = await freshWork(w);
        const texts = changes.map(({ which, damages }) => {
          const all = sound();
          const change = {
            ...all[which % all.length]!,
            place: { ...HERE, accuracy: 5 },
            overrideNote: 'Gate',
            typed: true,
          };
          return damaged(change, damages, realIds);
        });
        const post = () =>
          server.app.inject({
            method: 'POST',
            url: syncApi.push.path,
            headers: { authorization: `Bearer ${w.worker.token}`, 'content-type': 'application/json' },
            payload: `{"sentAt":"${sentAt}","changes":[${texts.join()}]}`,
          });
        const response = await post();
        expect(response.statusCode, response.body).toBe(200);
        const { results } = syncApi.push.response.parse(response.json());
        expect(results).toHaveLength(changes.length);
        expect((await post()).json()).toEqual({ results });
        outcomes.push(...results);

        // What was kept must still read, for the worker and for the supervisor.
        const cursors = { epoch: '', items: 0, sites: { [w.site.id]: 0 } };
        await w.worker.call(syncApi.pull, { body: { cursors, changeIds: [] } });
        for (const { id } of tasks) await w.supervisor.call(tasksApi.detail, { id });
        for (const list of [stockApi.attention, stockApi.refusals, stockApi.movements])
          await w.supervisor.call(list, w.query);
      });
      await fc.assert(property, { seed: 1, numRuns: REQUESTS, endOnFailure: true });

      // The damage must reach the rules, and not only the schema.
      const fates = new Set(outcomes.map(({ code, outcome }) => code ?? outcome));
      expect([...fates]).toEqual(expect.arrayContaining(['applied', 'invalid', 'not_found', 'id_reused']));
      await annotate(`${outcomes.length} changes: ${[...fates].join(', ')}`);
    },
  );
});
