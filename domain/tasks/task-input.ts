import * as z from 'zod';
import { barcodeKey } from '../barcode/keys';
import { codeField, idField, latField, lngField, phoneField, qtyField, textField, timeField } from '../fields';
import { MAX_TASK_LINES } from '../limits';
import { goods, plural, route } from '../words';
import { type TaskLine, type TaskType, taskTypeSchema } from './task';

export const lineInputSchema = z.object({
  id: idField.optional().describe('When editing: the line that this one stands for'),
  itemId: idField.nullish(),
  fromLocationId: idField.nullish(),
  toLocationId: idField.nullish(),
  packageBarcode: codeField.nullish(),
  expectedQty: qtyField.nullish(),
});
export type LineInput = z.infer<typeof lineInputSchema>;

export type LineField = Exclude<keyof LineInput, 'id'>;

/** The fields that a line of each type must have, and may have. */
export const LINE_FIELDS: Record<TaskType, { required: LineField[]; optional: LineField[] }> = {
  move: { required: ['itemId', 'fromLocationId', 'expectedQty'], optional: ['toLocationId'] },
  putaway: { required: ['itemId', 'expectedQty'], optional: ['toLocationId'] },
  pick: { required: ['itemId', 'fromLocationId', 'expectedQty'], optional: [] },
  reconcile: { required: ['fromLocationId'], optional: [] },
  pickup: { required: ['packageBarcode'], optional: [] },
  delivery: { required: ['packageBarcode'], optional: [] },
};

const MISSING: Record<LineField, string> = {
  itemId: 'Choose an item',
  fromLocationId: 'Choose a bin',
  toLocationId: 'Choose a bin',
  packageBarcode: "Enter the package's barcode",
  expectedQty: 'Enter a quantity of 1 or more',
};

export const ALREADY_ON_TASK = 'This is already on the task';

export const deliveryCodeField = z.string().regex(/^\d{4}$/, 'Use 4 digits');

export const taskFieldsSchema = z.object({
  siteId: idField,
  type: taskTypeSchema,
  dueAt: timeField,
  assigneeId: idField.nullish().describe('Leave out for the open pool'),
  lines: z.array(lineInputSchema).max(MAX_TASK_LINES, `Use at most ${MAX_TASK_LINES} lines`).optional(),
  customerName: textField(1, 80).nullish(),
  customerPhone: phoneField.nullish(),
  destAddress: textField(1, 200).nullish(),
  destLat: latField.nullish(),
  destLng: lngField.nullish(),
  otp: deliveryCodeField.nullish().describe('The delivery code; made up when left out'),
});
export type TaskInput = z.infer<typeof taskFieldsSchema>;

export const taskInputSchema = taskFieldsSchema.superRefine((task, context) => {
  const complain = (message: string, ...path: (string | number)[]): void =>
    context.addIssue({ code: 'custom', message, path });
  const { required, optional } = LINE_FIELDS[task.type];
  const lines = task.lines ?? [];
  if (lines.length === 0 && task.type !== 'delivery')
    complain(task.type === 'pickup' ? 'Add at least one package' : 'Add at least one line', 'lines');

  const named = new Set<string>();
  lines.forEach((line, index) => {
    for (const field of required) if (!line[field]) complain(MISSING[field], 'lines', index, field);
    for (const field of ['itemId', 'fromLocationId', 'toLocationId', 'packageBarcode'] as const) {
      const belongs = required.includes(field) || optional.includes(field);
      if (line[field] && !belongs) complain(`A ${task.type} line has no ${field}`, 'lines', index, field);
    }
    const [onlyField] = required;
    const subject = required.length === 1 && (line.fromLocationId ?? barcodeKey(line.packageBarcode ?? ''));
    if (subject && onlyField && named.has(subject)) complain(ALREADY_ON_TASK, 'lines', index, onlyField);
    if (subject) named.add(subject);
  });

  if (task.type !== 'delivery') return;
  if (!task.customerName) complain("Enter the customer's name", 'customerName');
  if (!task.destAddress) complain('Enter the address', 'destAddress');
  for (const field of ['destLat', 'destLng'] as const) {
    if (typeof task[field] !== 'number') complain('Pick a known address, or enter its coordinates', field);
  }
});

/** The two lines of a task's card. */
export function headline(
  type: TaskType,
  lines: readonly Pick<TaskLine, 'itemName' | 'expectedQty' | 'fromCode' | 'toCode'>[],
  destAddress: string | null,
): { title: string; where: string } {
  const only = lines.length === 1 ? lines[0] : undefined;
  const load = only?.itemName ? goods(only.expectedQty, only.itemName) : plural(lines.length, 'line');
  const bins = [...new Set(lines.flatMap((line) => line.fromCode ?? line.toCode ?? []))];
  const someBins = bins.slice(0, 2).join(', ') + (bins.length > 2 ? ` and ${bins.length - 2} more` : '');
  const where = only?.itemName ? route(only.fromCode, only.toCode) : someBins;
  const packages = plural(lines.length, 'package');
  const titles: Record<TaskType, string> = {
    move: `Move ${load}`,
    putaway: `Put away ${load}`,
    pick: `Pick ${load}`,
    reconcile: `Count ${plural(lines.length, 'bin')}`,
    pickup: `Collect ${packages}`,
    delivery: lines.length > 0 ? `Deliver ${packages}` : 'Deliver an order',
  };
  return { title: titles[type], where: destAddress ?? where };
}
