import { hash } from 'node:crypto';
import { type Change, changeSchema } from '@fieldops/domain/changes/change';
import { describeIssues, uuidField } from '@fieldops/domain/fields';
import { Refusal, refusal } from '@fieldops/domain/refusals';
import { iso } from '../db/time';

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
