import type { Answer, Endpoint, Problem } from '@fieldops/domain/api/endpoint';
import { FILE_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '@fieldops/domain/limits';
import axios, { isAxiosError } from 'axios';
import type * as z from 'zod';

type Input<Schema> = Schema extends z.ZodType ? z.input<Schema> : never;
export interface CallInput<Spec extends Endpoint> {
  params?: Input<Spec['params']>;
  query?: Input<Spec['query']>;
  body?: Input<Spec['body']>;
  /** The file, for an endpoint that takes an upload. */
  bytes?: ArrayBuffer;
  /** Told the share of `bytes` that has been sent, from 0 to 1. */
  onProgress?(share: number): void;
}
export type Reply<Spec extends Endpoint> = Spec extends { download: string } ? ArrayBuffer : Answer<Spec>;
export type Call = <Spec extends Endpoint>(spec: Spec, input?: CallInput<Spec>) => Promise<Reply<Spec>>;

/** The message is fit to show. Status 0 means that no answer of ours came back. */
export class CallError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly problem?: Partial<Problem>,
  ) {
    super(detail);
  }
}

const unreachable = (): CallError =>
  new CallError(0, 'unreachable', 'The server cannot be reached. Check your connection, then try again.');

/** A refusal is JSON even where the answer would have been a file. */
function problemIn(error: unknown): Partial<Problem> | undefined {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!String(response?.headers['content-type']).includes('json')) return undefined;
  return response?.config.responseType === 'arraybuffer'
    ? JSON.parse(new TextDecoder().decode(response.data))
    : response?.data;
}

export function connectTo(serverUrl: string, token?: string): Call {
  return async (spec, { params, query, body, bytes, onProgress } = {}) => {
    const response = await axios
      .request({
        baseURL: serverUrl,
        url: spec.path.replace(/:(\w+)/g, (_, name: string) =>
          encodeURIComponent((params as Record<string, string>)[name] ?? ''),
        ),
        method: spec.method,
        params: query,
        data: bytes ?? body,
        responseType: spec.download ? 'arraybuffer' : undefined,
        timeout: spec.upload || spec.download ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(bytes && { 'content-type': 'application/octet-stream' }),
        },
      })
      .catch((error: unknown) => {
        const problem = problemIn(error);
        throw problem?.code && problem.status
          ? new CallError(problem.status, problem.code, problem.detail ?? '', problem)
          : unreachable();
      });
    // A Wi-Fi sign-in page answers 200 too.
    if (spec.response && typeof response.data !== 'object') throw unreachable();
    return response.data;
  };
}
