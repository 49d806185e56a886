import type { Task, TaskType } from '@fieldops/domain/tasks/task';
import {
  LINE_FIELDS,
  type LineField,
  type LineInput,
  type TaskInput,
  taskInputSchema,
} from '@fieldops/domain/tasks/task-input';
import type { PickerOption } from '@/components/search-picker';
import { DUE_FORMAT, DUE_PRESETS, dueIn, dueText, parseDue } from './due-time';

export const FORM_TYPES: readonly TaskType[] = ['move', 'putaway', 'pick', 'reconcile'];

export type PickedField = 'itemId' | 'fromLocationId' | 'toLocationId';

export interface LineDraft extends Record<PickedField, PickerOption | null> {
  key: string;
  id?: string;
  qty: string;
  doneQty: number;
  /** The server keeps a line that has work on it. */
  worked: boolean;
}

export interface TaskDraft {
  type: TaskType;
  due: string;
  duePreset?: string;
  assignee: PickerOption | null;
  lines: LineDraft[];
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
  };
}

function chosen(id: string | null, title: string | null): PickerOption | null {
  return id ? { id, title: title ?? '' } : null;
}

export function draftOf(task: Task | undefined): TaskDraft {
  const duePreset = DUE_PRESETS[0].value;
  if (!task) return { type: 'move', due: dueIn(duePreset), duePreset, assignee: null, lines: [emptyLine()] };
  return {
    type: task.type,
    due: dueText(new Date(task.dueAt)),
    assignee: chosen(task.assigneeId, task.assigneeName),
    lines: task.lines.map((line) => ({
      key: line.id,
      id: line.id,
      itemId: chosen(line.itemId, line.itemName),
      fromLocationId: chosen(line.fromLocationId, line.fromCode),
      toLocationId: chosen(line.toLocationId, line.toCode),
      qty: String(line.expectedQty),
      doneQty: line.doneQty,
      worked: line.doneQty > 0 || line.state !== 'pending',
    })),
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

export function checkDraft(
  siteId: string,
  { type, due, assignee, lines }: TaskDraft,
): { input?: TaskInput; errors: DraftErrors } {
  const result = taskInputSchema.safeParse({
    siteId,
    type,
    dueAt: parseDue(due) ?? '',
    assigneeId: assignee?.id ?? null,
    lines: lines.map((line) => lineInput(type, line)),
  });
  const errors: DraftErrors = {};
  for (const { path, message } of result.error?.issues ?? []) errors[path.join('.')] ??= message;
  // The schema speaks of ISO 8601, which is not what this field takes.
  if (errors.dueAt) errors.dueAt = `Enter a real date and time as ${DUE_FORMAT}`;
  return { input: result.data, errors };
}
