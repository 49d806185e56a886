import { MAX_CODE_TRIES, MAX_HELD_TASKS, MINUTE_MS, NEARBY_METRES, UNDO_WINDOW_MS } from './limits';
import { distanceWords } from './words';

/** Every cause for saying no, in words that a worker can act on. The keys are the API's stable codes. */
const WORDS = {
  invalid: (cause: string) => cause,
  not_allowed: (cause: string = 'You are not approved for this site. Ask an admin.') => cause,
  not_found: (what: string) => `${what} was not found. It may have been deleted.`,
  signed_out: () => 'Your session has ended. Sign in again.',
  deactivated: () => 'Your account has been deactivated. Ask an admin.',
  wrong_sign_in_code: () => 'That code is wrong or has expired. Check it, or ask for a new one.',
  code_not_sent: () => 'The code could not be sent. Try again, or ask an admin for a code.',
  too_many_requests: () => 'Too many tries. Wait a few minutes, then try again.',
  too_large: (limit: string) => `That is too large. The limit is ${limit}.`,
  bad_file: (cause: string) => cause,
  import_running: () => 'An import is being written. Try again in a moment.',
  import_unfinished: () => 'The file was accepted, but writing it was cut short. The server will finish it by itself.',
  not_jpeg: () => 'A photo must be a JPEG file.',
  unavailable: () => 'The server cannot reach or write its database. Nothing was lost; try again shortly.',
  server_error: () => 'The server failed on this request. Nothing was changed.',
  last_admin: () => 'This is the last admin. Make someone else an admin first.',
  duplicate: (field: string, value: string, owner: string) => `The ${field} ${value} already belongs to ${owner}.`,
  in_use: (what: string, why: string) => `${what} cannot be deleted: ${why}.`,
  id_reused: () => 'This id was already used for something else.',

  wrong_item: (wanted: string) => `This line is for ${wanted}.`,
  wrong_source: (wanted: string) => `This line is taken from ${wanted}.`,
  wrong_destination: (wanted: string) => `This line goes to ${wanted}.`,
  same_location: (bin: string) => `${bin} is the source. Scan another bin.`,
  other_site: () => 'That bin belongs to another site.',
  not_enough_stock: (bin: string, item: string, onHand: number) =>
    onHand === 0
      ? `${bin} holds no ${item}.`
      : `Only ${onHand} × ${item} ${onHand === 1 ? 'remains' : 'remain'} in ${bin}.`,
  over_expected: (remaining: number) =>
    remaining === 0 ? 'This line is already finished.' : `This line expects only ${remaining} more.`,
  location_blocked: (bin: string) => `${bin} is blocked. Use another bin.`,
  location_full: (bin: string, room: number) => (room === 0 ? `${bin} is full.` : `${bin} has room for only ${room}.`),
  already_undone: () => 'That move was already undone.',
  nothing_to_undo: () => 'There is no recorded move to undo.',
  undo_expired: () => `A move can be undone for ${UNDO_WINDOW_MS / MINUTE_MS} minutes. Ask a supervisor.`,
  too_far: (metres: number) =>
    `You are ${metres < 1000 ? `${Math.round(metres)} m` : distanceWords(metres)} away, and must be within ${NEARBY_METRES} m. Add a supervisor's override note.`,

  task_taken: () => 'Task already taken',
  already_yours: () => 'This task is already yours.',
  task_limit: (holder: string | null) =>
    holder === null
      ? `You already hold ${MAX_HELD_TASKS} tasks, which is the limit. Finish one first.`
      : `${holder} already holds ${MAX_HELD_TASKS} tasks, which is the limit.`,
  task_cancelled: () => 'A supervisor cancelled this task.',
  task_reassigned: () => 'A supervisor gave this task to someone else.',
  task_finished: () => 'This task is already finished.',
  task_changed: () => 'This task changed while you were editing it. Open it again.',
  line_outdated: (line: number, name: string) =>
    `Line ${line} needs ${name}, which has been deleted. Cancel this task, and create a new one.`,
  line_removed: () => 'A supervisor removed this line from the task.',
  line_started: (line: number) => `Line ${line} has work recorded on it, so it cannot be changed or removed.`,
  lines_pending: (lines: number) => `${lines} ${lines === 1 ? 'line is' : 'lines are'} still to do.`,

  wrong_code: (triesLeft: number) =>
    `That is not the delivery code. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`,
  code_locked: () => `The code was wrong ${MAX_CODE_TRIES} times. Enter the recipient's name instead.`,
  photo_missing: () => 'The photo for this delivery has not reached the server. Take it again.',
  recount_needed: (bin: string) => `More has left ${bin} since the count than was counted. Ask for a recount.`,
  count_replaced: (bin: string) => `A newer count of ${bin} has replaced this one.`,
  already_settled: () => 'This has already been settled.',
} satisfies Record<string, (...facts: never[]) => string>;

export type RefusalCode = keyof typeof WORDS;

export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    detail: string,
  ) {
    super(detail);
    this.name = 'Refusal';
  }
}

export function refusal<Code extends RefusalCode>(code: Code, ...facts: Parameters<(typeof WORDS)[Code]>): Refusal {
  const words = WORDS[code] as (...given: unknown[]) => string;
  return new Refusal(code, words(...facts));
}

/** Runs a rule and hands back its refusal as a value. Any other error is a fault, and is thrown. */
export function orRefusal<Result>(rule: () => Result): Result | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
