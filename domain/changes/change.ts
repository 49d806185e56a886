import * as z from 'zod';
import {
  codeField,
  idField,
  noteField,
  personNameField,
  positiveQtyField,
  qtyField,
  timeField,
  uuidField,
} from '../fields';
import { placeSchema } from '../geo';
import { MAX_COUNT_ENTRIES, MAX_MOVE_ITEMS, MAX_TASK_LINES } from '../limits';
import { taskStatusSchema } from '../tasks/task';
import { deliveryCodeField } from '../tasks/task-input';

/** Many JSON writers put null for a field that they mean to leave out. */
function omittable<Field extends z.ZodType>(field: Field): z.ZodOptional<z.ZodType<z.output<Field> | undefined>> {
  return field
    .nullable()
    .transform((value) => (value ?? undefined) as z.output<Field> | undefined)
    .optional();
}

const envelope = z.object({
  id: uuidField,
  at: timeField,
  place: omittable(placeSchema),
  overrideNote: omittable(noteField),
  typed: omittable(z.boolean()),
});
const onTask = envelope.extend({ taskId: idField });

export const failReasonSchema = z.enum(['customer_absent', 'refused', 'wrong_address', 'other']);
export type FailReason = z.infer<typeof failReasonSchema>;
export const FAIL_REASON_WORDS: Record<FailReason, string> = {
  customer_absent: 'Customer absent',
  refused: 'Refused',
  wrong_address: 'Wrong address',
  other: 'Other',
};

/** A reason may also be given in its words, such as "customer absent". */
const failReasonField = z.preprocess(
  (reason) => (typeof reason === 'string' ? reason.replace(' ', '_') : reason),
  failReasonSchema,
);

export const changeSchema = z.discriminatedUnion('kind', [
  onTask.extend({ kind: z.literal('status'), to: taskStatusSchema }),
  onTask
    .extend({
      kind: z.literal('line'),
      lineId: idField,
      qty: qtyField,
      itemId: omittable(idField),
      fromLocationId: omittable(idField),
      toLocationId: omittable(idField),
      packageBarcode: omittable(codeField),
      shortReason: omittable(noteField),
      divertReason: omittable(noteField),
    })
    .refine((line) => line.qty > 0 || line.shortReason, { path: ['qty'], error: 'A quantity of 0 needs a reason' }),
  envelope.extend({
    kind: z.literal('move'),
    fromLocationId: idField,
    toLocationId: idField,
    items: z
      .array(z.object({ itemId: idField, qty: positiveQtyField }))
      .min(1)
      .max(MAX_MOVE_ITEMS, `Move at most ${MAX_MOVE_ITEMS} items at once`),
  }),
  envelope.extend({ kind: z.literal('undo'), changeId: uuidField }),
  envelope.extend({ kind: z.literal('shortfall'), locationId: idField, itemId: idField }),
  onTask.extend({
    kind: z.literal('counts'),
    entries: z
      .array(
        z.object({
          locationId: idField,
          itemId: idField,
          countedQty: qtyField,
          at: omittable(timeField).describe("When this bin was counted, if before the change's own time"),
        }),
      )
      .max(MAX_COUNT_ENTRIES),
    visitedIds: omittable(z.array(idField).max(MAX_TASK_LINES)).describe(
      'The bins looked at, empty ones too; all by default',
    ),
  }),
  onTask.extend({ kind: z.literal('arrived') }),
  onTask
    .extend({
      kind: z.literal('delivered'),
      photoId: idField,
      name: omittable(personNameField),
      code: omittable(deliveryCodeField),
    })
    .refine((proof) => proof.name || proof.code, { path: ['name'], error: "Give the recipient's name or the code" }),
  onTask
    .extend({ kind: z.literal('failed'), photoId: idField, reason: failReasonField, text: omittable(noteField) })
    .refine((proof) => proof.reason !== 'other' || proof.text, { path: ['text'], error: 'Say what happened' }),
]);

export type Change = z.infer<typeof changeSchema>;
export type ChangeOf<Kind extends Change['kind']> = Extract<Change, { kind: Kind }>;

type Unstamped<Each> = Each extends unknown ? Omit<Each, 'id' | 'at'> : never;
/** A change before the phone gives it an id and a time. */
export type Intent = Unstamped<Change>;

export const outcomeSchema = z.object({
  id: z.string(),
  outcome: z.enum(['applied', 'refused']),
  code: z.string().optional(),
  detail: z.string().optional(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

export function taskIdOf(change: Intent): string | undefined {
  return 'taskId' in change ? change.taskId : undefined;
}

export function photoIdOf(change: Intent): string | undefined {
  return 'photoId' in change ? change.photoId : undefined;
}

/** Starting a task moves nothing, so its refusal leaves nothing to settle. */
export function isStart(change: Intent): boolean {
  return change.kind === 'status' && change.to === 'in_progress';
}

/** The confirmations that fall under the 300 m rule. */
export function isConfirmation(change: Intent): boolean {
  return !isStart(change) && change.kind !== 'arrived' && change.kind !== 'undo' && change.kind !== 'shortfall';
}

export function binIdsOf(change: Intent): string[] {
  if (change.kind === 'counts') return [...new Set(change.entries.map((entry) => entry.locationId))];
  if (change.kind === 'shortfall') return [change.locationId];
  if (change.kind !== 'line' && change.kind !== 'move') return [];
  return [change.fromLocationId, change.toLocationId].filter((id) => id !== undefined);
}
