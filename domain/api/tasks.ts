import * as z from 'zod';
import { idField } from '../fields';
import { countEntrySchema } from '../stock/ledger';
import { proofSchema, taskEventSchema, taskSchema, taskStatusSchema, taskSummarySchema } from '../tasks/task';
import { taskFieldsSchema, taskInputSchema } from '../tasks/task-input';
import { byId, bySite, endpoint, page, pageQuery } from './endpoint';

export const taskDetailSchema = taskSchema.extend({
  events: z.array(taskEventSchema),
  counts: z.array(countEntrySchema),
  proofs: z.array(proofSchema),
});
export type TaskDetail = z.infer<typeof taskDetailSchema>;

const onTask = { method: 'POST', params: byId, response: taskSchema } as const;
const versionField = z.number().int();

export const tasksApi = {
  list: endpoint({
    method: 'GET',
    path: '/api/tasks',
    summary: "A site's tasks for a supervisor, or your own. Live ones by due time, unless a status is given",
    access: 'member',
    query: pageQuery.extend({ siteId: idField.optional(), status: taskStatusSchema.optional() }),
    response: page.extend({ tasks: z.array(taskSummarySchema) }),
  }),
  dashboard: endpoint({
    method: 'GET',
    path: '/api/dashboard',
    summary: 'Task counts by status, and how much needs attention',
    access: 'supervisor',
    query: bySite,
    response: z.object({
      counts: z.record(taskStatusSchema, z.number()),
      attention: z.object({ refusals: z.number(), shortfalls: z.number(), variances: z.number() }),
    }),
  }),
  pool: endpoint({
    method: 'GET',
    path: '/api/pool',
    summary: 'Open tasks that you may accept, by due time',
    access: 'member',
    response: z.object({ tasks: z.array(taskSummarySchema) }),
  }),
  detail: endpoint({
    method: 'GET',
    path: '/api/tasks/:id',
    summary: 'A task with its timeline, counts and proofs',
    access: 'member',
    params: byId,
    response: taskDetailSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/api/tasks',
    summary: 'Create a task',
    access: 'supervisor',
    body: taskInputSchema,
    response: taskSchema,
  }),
  update: endpoint({
    ...onTask,
    method: 'PATCH',
    path: '/api/tasks/:id',
    summary: 'Edit a live task. `lines` replaces the list; a line with work on it must stay',
    access: 'supervisor',
    body: taskFieldsSchema.omit({ siteId: true, type: true }).partial().extend({ version: versionField.optional() }),
  }),
  accept: endpoint({
    ...onTask,
    path: '/api/tasks/:id/accept',
    summary: 'Claim an open task',
    access: 'member',
    body: z.object({ version: versionField }),
  }),
  cancel: endpoint({ ...onTask, path: '/api/tasks/:id/cancel', summary: 'Cancel a task', access: 'supervisor' }),
  reassign: endpoint({
    ...onTask,
    path: '/api/tasks/:id/reassign',
    summary: 'Give a task to someone else, or with null to the open pool',
    access: 'supervisor',
    body: z.object({ assigneeId: idField.nullable() }),
  }),
};
