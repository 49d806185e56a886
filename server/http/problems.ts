import { STATUS_CODES } from 'node:http';
import type { Problem } from '@fieldops/domain/api/endpoint';
import { RowsRefusal } from '@fieldops/domain/imports/findings';
import { Refusal, refusal, type RefusalCode } from '@fieldops/domain/refusals';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/driver';

/** Any other refusal is a conflict with the present state: 409. */
const STATUS: Partial<Record<RefusalCode, number>> = {
  invalid: 400,
  other_site: 400,
  same_location: 400,
  signed_out: 401,
  wrong_sign_in_code: 401,
  deactivated: 403,
  not_allowed: 403,
  not_found: 404,
  too_large: 413,
  not_jpeg: 415,
  bad_file: 422,
  too_many_requests: 429,
  server_error: 500,
  code_not_sent: 502,
  unavailable: 503,
  import_unfinished: 503,
};

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return refusal('too_large', `${request.routeOptions.bodyLimit / 2 ** 20} MB`);
  if (error.statusCode === 415)
    return refusal('invalid', 'Send the body as JSON, with Content-Type: application/json.');
  if (error.statusCode && error.statusCode < 500) return refusal('invalid', error.message);
  // A database's message can quote the row, and so a customer; its code and the stack say enough.
  const frames = error.stack?.split('\n').filter((line) => line.trimStart().startsWith('at '));
  const outage = isOutage(error);
  const message = outage || error.code === undefined ? error.message : undefined;
  request.log.error(
    { route: request.routeOptions.url, error: { name: error.name, code: error.code, message, frames } },
    'request failed',
  );
  return refusal(outage ? 'unavailable' : 'server_error');
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message: detail } = asRefusal(error, request);
  const status = STATUS[code] ?? 409;
  const rows = error instanceof RowsRefusal && { errors: error.errors, errorCount: error.errorCount };
  const problem: Problem = { status, title: STATUS_CODES[status] ?? '', code, detail, ...rows };
  void reply.status(status).type('application/problem+json').send(JSON.stringify(problem));
}
