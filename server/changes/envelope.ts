import { hash } from 'node:crypto';
import { type Change, changeSchema } from '@fieldops/domain/changes/change';
import { describeIssues, idField, uuidField } from '@fieldops/domain/fields';
import type { User } from '@fieldops/domain/people';
import { Refusal, refusal } from '@fieldops/domain/refusals';
import { siteIdOfBin } from '../catalog/locations';
import type { Db } from '../db/tables';
import { iso } from '../db/time';
import { findTaskSummary } from '../tasks/queries';

/** One change of a request, read as far as it can be. */
export interface Envelope {
  id: string;
  /** Without a proper id, its outcome cannot be kept. */
  identified: boolean;
  json: string;
  fingerprint: string;
  content: Change | Refusal;
  /** When it happened: the phone's time, corrected by how wrong the phone's clock was when it sent. */
  at: string;
  fields: Record<string, unknown>;
}

const DEEPEST_FIELD = 4;

/** Key order is no part of a change's content. No change nests deeply, so what does is cut off. */
function canonical(value: unknown, depth: number = 0): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (depth > DEEPEST_FIELD) return null;
  if (Array.isArray(value)) return value.map((each) => canonical(each, depth + 1));
  const fields = Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1));
  return Object.fromEntries(fields.map(([key, each]) => [key, canonical(each, depth + 1)]));
}

export function openEnvelope(raw: unknown, sentAt: string, now: number): Envelope {
  const fields = (typeof raw === 'object' && raw !== null ? raw : {}) as Record<string, unknown>;
  const parsed = changeSchema.safeParse(raw);
  const json = JSON.stringify(canonical(raw));
  const ageMs = parsed.success ? Date.parse(sentAt) - Date.parse(parsed.data.at) : 0;
  return {
    id: typeof fields.id === 'string' ? fields.id : '',
    identified: parsed.success || uuidField.safeParse(fields.id).success,
    json,
    fingerprint: hash('sha256', json, 'base64url').slice(0, 22),
    content: parsed.success ? parsed.data : refusal('invalid', describeIssues(parsed.error)),
    at: iso(Math.max(0, now - Math.max(0, ageMs))),
    fields,
  };
}

/** The site whose lock the change needs, and whose supervisors hear of its refusal. */
export async function siteOf(db: Db, user: User, { fields, content }: Envelope): Promise<string | undefined> {
  const named = (field: string): string | undefined => {
    // A field that its kind does not have must not choose the site.
    const value = content instanceof Refusal ? fields[field] : (content as Record<string, unknown>)[field];
    return value === undefined ? undefined : idField.safeParse(value).data;
  };
  const [taskId, changeId] = [named('taskId'), named('changeId')];
  let siteId = taskId && (await findTaskSummary(db, taskId))?.siteId;
  if (changeId)
    siteId ??=
      (await db.selectFrom('changes').select('siteId').where('id', '=', changeId).executeTakeFirst())?.siteId ??
      undefined;
  for (const field of ['fromLocationId', 'locationId', 'toLocationId']) {
    const binId = siteId ? undefined : named(field);
    if (binId) siteId = await siteIdOfBin(db, binId);
  }
  return siteId ?? user.siteIds[0];
}
