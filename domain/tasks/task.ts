import * as z from 'zod';
import { idField } from '../fields';
import { placeFlagSchema } from '../geo';
import type { Skill } from '../people';

export const taskTypeSchema = z.enum(['move', 'putaway', 'pick', 'reconcile', 'pickup', 'delivery']);
export type TaskType = z.infer<typeof taskTypeSchema>;

export const taskStatusSchema = z.enum(['open', 'assigned', 'in_progress', 'completed', 'failed', 'cancelled']);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

export const TASK_TYPES: Record<TaskType, { name: string; short: string; skill: Skill }> = {
  move: { name: 'Stock movement', short: 'Move', skill: 'warehouse' },
  putaway: { name: 'Putaway', short: 'Putaway', skill: 'warehouse' },
  pick: { name: 'Pick', short: 'Pick', skill: 'warehouse' },
  reconcile: { name: 'Stock count', short: 'Count', skill: 'warehouse' },
  pickup: { name: 'Pickup', short: 'Pickup', skill: 'delivery' },
  delivery: { name: 'Delivery', short: 'Delivery', skill: 'delivery' },
};

export const STATUS_WORDS: Record<TaskStatus, string> = {
  open: 'Open',
  assigned: 'Assigned',
  in_progress: 'In progress',
  completed: 'Completed',
  failed: 'Failed',
  cancelled: 'Cancelled',
};

export function taskLabel(type: TaskType, number: number): string {
  return `${TASK_TYPES[type].short} #${number}`;
}

export const taskLineSchema = z.object({
  id: idField,
  taskId: idField,
  itemId: idField.nullable(),
  itemName: z.string().nullable(),
  sku: z.string().nullable(),
  packageBarcode: z.string().nullable(),
  fromLocationId: idField.nullable(),
  fromCode: z.string().nullable(),
  toLocationId: idField.nullable(),
  toCode: z.string().nullable(),
  expectedQty: z.number(),
  doneQty: z.number(),
  shortReason: z.string().nullable(),
  state: z.enum(['pending', 'done', 'short']),
});
export type TaskLine = z.infer<typeof taskLineSchema>;

export const taskSummarySchema = z.object({
  id: idField,
  number: z.number().describe('Counts up within a site'),
  siteId: idField,
  type: taskTypeSchema,
  status: taskStatusSchema,
  title: z.string(),
  where: z.string().describe('Its bins or its address, in a few words'),
  assigneeId: idField.nullable(),
  assigneeName: z.string().nullable(),
  createdBy: idField,
  dueAt: z.string(),
  version: z.number(),
  lineCount: z.number(),
  linesFinished: z.number(),
  customerName: z.string().nullable(),
  customerPhone: z.string().nullable(),
  destAddress: z.string().nullable(),
  destLat: z.number().nullable(),
  destLng: z.number().nullable(),
  arrivedAt: z.string().nullable(),
  otp: z.string().optional().describe('The delivery code; for supervisors only'),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type TaskSummary = z.infer<typeof taskSummarySchema>;

export const taskSchema = taskSummarySchema.extend({ lines: z.array(taskLineSchema) });
export type Task = z.infer<typeof taskSchema>;

export const taskEventSchema = z.object({
  id: z.string(),
  taskId: idField,
  actorId: idField,
  actorName: z.string(),
  fromStatus: taskStatusSchema.nullable(),
  toStatus: taskStatusSchema,
  note: z.string().nullable(),
  flag: placeFlagSchema.nullable(),
  overrideNote: z.string().nullable(),
  at: z.string(),
});
export type TaskEvent = z.infer<typeof taskEventSchema>;

export const proofSchema = z.object({
  id: idField,
  taskId: idField,
  kind: z.enum(['photo', 'name', 'otp', 'fail_reason']),
  value: z.string().describe("For a photo, the photo's id"),
  photoPath: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  flag: placeFlagSchema.nullable(),
  capturedAt: z.string(),
});
export type Proof = z.infer<typeof proofSchema>;

export function remainingQty(line: TaskLine): number {
  return line.state === 'pending' ? line.expectedQty - line.doneQty : 0;
}

/** A line with work on it stays on its task, as it is. */
export function hasWork(line: TaskLine): boolean {
  return line.doneQty > 0 || line.state !== 'pending';
}

export function pendingLines(task: Task): TaskLine[] {
  return task.lines.filter((line) => line.state === 'pending');
}

export function withLines(task: Task, changed: readonly TaskLine[]): Task {
  const lines = task.lines.map((line) => changed.find(({ id }) => id === line.id) ?? line);
  return { ...task, lines, linesFinished: lines.filter((line) => line.state !== 'pending').length };
}
