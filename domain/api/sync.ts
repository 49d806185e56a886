import * as z from 'zod';
import { itemSchema, locationSchema, siteSchema } from '../catalog';
import { outcomeSchema } from '../changes/change';
import { idField, timeField, uuidField } from '../fields';
import { MAX_BATCH_CHANGES } from '../limits';
import { userSchema } from '../people';
import { caseSchema } from '../stock/cases';
import { claimSchema } from '../stock/floor';
import { taskSchema, taskSummarySchema } from '../tasks/task';
import { endpoint } from './endpoint';

const revision = z.number().int().min(0);

export const cursorsSchema = z.object({
  epoch: z
    .string()
    .max(64)
    .describe('Names the database; empty at first. After a restore it differs, and the copy starts again'),
  items: revision,
  sites: z.record(idField, revision).refine((sites) => Object.keys(sites).length <= 200, 'Ask for at most 200 sites'),
});
export type Cursors = z.infer<typeof cursorsSchema>;

export const releaseSchema = z.object({
  id: z.string(),
  taskId: idField,
  title: z.string(),
  cause: z.enum(['task_cancelled', 'task_reassigned']),
});
/** A task that a supervisor took from this worker. */
export type Release = z.infer<typeof releaseSchema>;

export const workSchema = z.object({
  tag: z.string(),
  me: userSchema,
  sites: z.array(siteSchema),
  tasks: z.array(taskSchema).describe('Those you hold, and the last few that you finished'),
  releases: z.array(releaseSchema),
  cases: z.array(caseSchema),
});
export type Work = z.infer<typeof workSchema>;

export const poolSchema = z.object({ tag: z.string(), tasks: z.array(taskSummarySchema) });
export type Pool = z.infer<typeof poolSchema>;

export const siteDeltaSchema = z.object({
  siteId: idField,
  locations: z.array(locationSchema),
  removedLocationIds: z.array(idField),
  levels: z.array(z.tuple([idField, idField, z.number()])).describe('Bin, item and quantity'),
  claims: z.array(claimSchema).describe('A quantity of 0 ends a claim'),
});
export type SiteDelta = z.infer<typeof siteDeltaSchema>;

export const deltaSchema = z.object({
  items: z.array(itemSchema),
  removedItemIds: z.array(idField),
  sites: z.array(siteDeltaSchema),
});
export type Delta = z.infer<typeof deltaSchema>;

export const pullSchema = z.object({
  reset: z.boolean().describe('Drop the copy first: the cursors were not of this database'),
  cursors: cursorsSchema,
  delta: deltaSchema,
  remaining: z.number().describe('Rows still to come. Until it is 0, `work`, `pool` and `outcomes` are held back'),
  work: workSchema.optional().describe('Left out while `workTag` still holds'),
  pool: poolSchema.optional().describe('Left out while `poolTag` still holds'),
  outcomes: z.array(outcomeSchema),
});
export type Pull = z.infer<typeof pullSchema>;

export const MAX_ASKED_OUTCOMES = 10_000;
const tagField = z.string().max(100).optional();
export const pullRequestSchema = z.object({
  cursors: cursorsSchema,
  workTag: tagField,
  poolTag: tagField,
  changeIds: z.array(uuidField).max(MAX_ASKED_OUTCOMES),
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

export const syncApi = {
  health: endpoint({
    method: 'GET',
    path: '/api/health',
    summary: 'Whether the server is ready',
    access: 'anyone',
    response: z.object({ ready: z.boolean(), demo: z.boolean() }),
  }),
  push: endpoint({
    method: 'POST',
    path: '/api/changes',
    summary: 'Apply changes in order, each once, each wholly or not at all',
    access: 'courier',
    body: z.object({
      sentAt: timeField,
      changes: z
        .array(z.unknown().describe('See the Change schema. A malformed one is refused alone'))
        .max(MAX_BATCH_CHANGES, `Send at most ${MAX_BATCH_CHANGES} changes at once`),
    }),
    response: z.object({ results: z.array(outcomeSchema) }),
  }),
  pull: endpoint({
    method: 'POST',
    path: '/api/sync',
    summary: 'What changed since the cursors, and the outcomes of your changes, as of one moment',
    access: 'member',
    body: pullRequestSchema,
    response: pullSchema,
  }),
};

export const LIVE_PATH = '/api/live';
/** The socket takes `{token}` as its first message, and then only speaks. */
export const liveHelloSchema = z.object({ token: z.string().max(200) });
export type LiveMessage = { type: 'ready' } | { type: 'heartbeat' } | { type: 'changed' };
export const LIVE_CLOSE_SIGNED_OUT = 4401;
