import type { Answer, Endpoint, Problem } from '@fieldops/domain/api/endpoint';
import { REQUEST_TIMEOUT_MS } from '@fieldops/domain/limits';
import axios, { isAxiosError } from 'axios';
import type * as z from 'zod';

type Input<Schema> = Schema extends z.ZodType ? z.input<Schema> : never;
export interface CallInput<Spec extends Endpoint> {
  params?: Input<Spec['params']>;
  query?: Input<Spec['query']>;
  body?: Input<Spec['body']>;
}
export type Call = <Spec extends Endpoint>(spec: Spec, input?: CallInput<Spec>) => Promise<Answer<Spec>>;

/** The message is fit to show. Status 0 means that no answer of ours came back. */
export class CallError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
  ) {
    super(detail);
  }
}

const unreachable = (): CallError =>
  new CallError(0, 'unreachable', 'The server cannot be reached. Check your connection, then try again.');

export function connectTo(serverUrl: string, token?: string): Call {
  return async (spec, { params, query, body } = {}) => {
    const response = await axios
      .request({
        baseURL: serverUrl,
        url: spec.path.replace(/:(\w+)/g, (_, name: string) =>
          encodeURIComponent((params as Record<string, string>)[name] ?? ''),
        ),
        method: spec.method,
        params: query,
        data: body,
        timeout: REQUEST_TIMEOUT_MS,
        headers: token ? { authorization: `Bearer ${token}` } : {},
      })
      .catch((error: unknown) => {
        const problem = isAxiosError<Partial<Problem>>(error) ? error.response?.data : undefined;
        throw problem?.code && problem.status
          ? new CallError(problem.status, problem.code, problem.detail ?? '')
          : unreachable();
      });
    // A Wi-Fi sign-in page answers 200 too.
    if (spec.response && typeof response.data !== 'object') throw unreachable();
    return response.data;
  };
}
