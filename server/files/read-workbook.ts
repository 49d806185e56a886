import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { NOT_CALCULATED } from '@fieldops/domain/imports/cells';
import type { Sheet } from '@fieldops/domain/imports/header';
import { MAX_IMPORT_BYTES, MAX_IMPORT_MB } from '@fieldops/domain/imports/kinds';
import { refusal } from '@fieldops/domain/refusals';

const THREAD_HEAP_MB = 384;

const FAILURES = {
  too_large: () => refusal('too_large', `${MAX_IMPORT_MB} MB unpacked; the same rows are smaller as CSV`),
  too_spread: () =>
    refusal('bad_file', 'The workbook has cells far outside its table. Delete them, or save the sheet as CSV.'),
  unreadable: () =>
    refusal('bad_file', 'This file is damaged, or is not an xlsx workbook. Save it again as xlsx or CSV UTF-8.'),
};

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const thread = new Worker(new URL('./workbook-thread.js', import.meta.url), {
    workerData: { bytes, maxBytes: MAX_IMPORT_BYTES, notCalculated: NOT_CALCULATED },
    resourceLimits: { maxOldGenerationSizeMb: THREAD_HEAP_MB },
    execArgv: [],
  });
  const [answer] = (await once(thread, 'message').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? FAILURES.too_spread() : error;
  })) as [Sheet[] | keyof typeof FAILURES];
  if (typeof answer === 'string') throw FAILURES[answer]();
  return answer;
}
