import { payloadOf } from '@fieldops/domain/barcode/reader';
import { hasWork, type Task, type TaskLine, type TaskType } from '@fieldops/domain/tasks/task';
import {
  LINE_FIELDS,
  type LineField,
  type LineInput,
  type TaskInput,
  taskInputSchema,
} from '@fieldops/domain/tasks/task-input';
import type { PickerOption } from '@/components/search-picker';
import { typedDecimal } from '@/hooks/use-text-form';
import { DUE_FORMAT, DUE_PRESETS, dueIn, dueText, parseDue } from './due-time';

export type PickedField = 'itemId' | 'fromLocationId' | 'toLocationId';

export interface LineDraft extends Record<PickedField, PickerOption | null> {
  key: string;
  id?: string;
  qty: string;
  doneQty: number;
  /** The server keeps a line that has work on it. */
  worked: boolean;
  /** Done or short, so not even its quantity can change. */
  finished: boolean;
}

export interface PackageDraft extends Pick<LineDraft, 'key' | 'id' | 'worked'> {
  barcode: string;
}

export type CustomerDraft = Record<
  'customerName' | 'customerPhone' | 'destAddress' | 'destLat' | 'destLng' | 'otp',
  string
>;

export interface TaskDraft {
  type: TaskType;
  due: string;
  duePreset?: string;
  assignee: PickerOption | null;
  lines: LineDraft[];
  packages: PackageDraft[];
  /** Typed but not yet added. Saving takes it as the last package. */
  nextBarcode: string;
  customer: CustomerDraft;
}

/** Messages by the field's path, such as `lines.0.itemId`. */
export type DraftErrors = Partial<Record<string, string>>;

let linesMade = 0;

export function emptyLine(): LineDraft {
  return {
    key: `new-${linesMade++}`,
    itemId: null,
    fromLocationId: null,
    toLocationId: null,
    qty: '',
    doneQty: 0,
    worked: false,
    finished: false,
  };
}

export function newPackage(code: string): PackageDraft {
  return { key: `new-${linesMade++}`, barcode: payloadOf(code), worked: false };
}

function chosen(id: string | null, title: string | null): PickerOption | null {
  return id ? { id, title: title ?? '' } : null;
}

function lineDraft(line: TaskLine): LineDraft {
  return {
    key: line.id,
    id: line.id,
    itemId: chosen(line.itemId, line.itemName),
    fromLocationId: chosen(line.fromLocationId, line.fromCode),
    toLocationId: chosen(line.toLocationId, line.toCode),
    qty: String(line.expectedQty),
    doneQty: line.doneQty,
    worked: hasWork(line),
    finished: line.state !== 'pending',
  };
}

export function draftOf(task: Task | undefined): TaskDraft {
  const customer = {
    customerName: task?.customerName ?? '',
    customerPhone: task?.customerPhone ?? '',
    destAddress: task?.destAddress ?? '',
    destLat: String(task?.destLat ?? ''),
    destLng: String(task?.destLng ?? ''),
    otp: '',
  };
  const blank = { customer, nextBarcode: '', packages: [], assignee: null };
  const duePreset = DUE_PRESETS[0].value;
  if (!task) return { ...blank, type: 'move', due: dueIn(duePreset), duePreset, lines: [emptyLine()] };
  return {
    ...blank,
    type: task.type,
    due: dueText(new Date(task.dueAt)),
    assignee: chosen(task.assigneeId, task.assigneeName),
    lines: task.lines.map(lineDraft),
    packages: task.lines.flatMap((line) =>
      line.packageBarcode ? [{ key: line.id, id: line.id, barcode: line.packageBarcode, worked: hasWork(line) }] : [],
    ),
  };
}

export function hasField(type: TaskType, field: LineField): boolean {
  return LINE_FIELDS[type].required.includes(field) || LINE_FIELDS[type].optional.includes(field);
}

function lineInput(type: TaskType, line: LineDraft): LineInput {
  // A bin chosen under another type stays in the draft, but is not sent.
  const idOf = (field: PickedField): string | null => (hasField(type, field) ? (line[field]?.id ?? null) : null);
  return {
    id: line.id,
    itemId: idOf('itemId'),
    fromLocationId: idOf('fromLocationId'),
    toLocationId: idOf('toLocationId'),
    expectedQty: hasField(type, 'expectedQty') ? Number(line.qty) : null,
  };
}

function linesInput({ type, lines, packages, nextBarcode }: TaskDraft): LineInput[] {
  if (!hasField(type, 'packageBarcode')) return lines.map((line) => lineInput(type, line));
  const all = nextBarcode.trim() ? [...packages, newPackage(nextBarcode)] : packages;
  return all.map(({ id, barcode }) => ({ id, packageBarcode: barcode }));
}

function customerInput(customer: CustomerDraft): Partial<TaskInput> {
  const text = (name: keyof CustomerDraft): string | null => customer[name].trim() || null;
  return {
    customerName: text('customerName'),
    customerPhone: text('customerPhone'),
    destAddress: text('destAddress'),
    destLat: typedDecimal(customer.destLat),
    destLng: typedDecimal(customer.destLng),
    otp: text('otp'),
  };
}

export function checkDraft(siteId: string, draft: TaskDraft): { input?: TaskInput; errors: DraftErrors } {
  const { type, due, assignee, customer } = draft;
  const result = taskInputSchema.safeParse({
    siteId,
    type,
    dueAt: parseDue(due) ?? '',
    assigneeId: assignee?.id ?? null,
    lines: linesInput(draft),
    ...(type === 'delivery' && customerInput(customer)),
  });
  const errors: DraftErrors = {};
  for (const { path, message } of result.error?.issues ?? []) errors[path.join('.')] ??= message;
  // The schema speaks of ISO 8601, which is not what this field takes.
  if (errors.dueAt) errors.dueAt = `Enter a real date and time as ${DUE_FORMAT}`;
  return { input: result.data, errors };
}
