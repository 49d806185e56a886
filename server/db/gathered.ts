import { setImmediate as nextTurn } from 'node:timers/promises';
import { isOutage } from './driver';

interface Job<Input, Output> {
  input: Input;
  resolve(output: Output): void;
  reject(error: unknown): void;
}

const LARGEST_GROUP = 128;

interface Pace {
  groupsAtOnce: number;
  mostGatheringMs: number;
}

/** Several groups at once, so that a slow read does not hold up the rest. */
export const READS: Pace = { groupsAtOnce: 3, mostGatheringMs: 0 };
/** A commit costs much the same for one write as for thirty. */
export const WRITES: Pace = { groupsAtOnce: 1, mostGatheringMs: 5 };

/**
 * Serves the calls that arrive together as one group. A group starts after the last of its calls, so no
 * answer is older than its question. If a group fails, each of its calls is served again alone.
 */
export function gathered<Input, Output>(
  serve: (inputs: Input[]) => Promise<Output[]>,
  { groupsAtOnce, mostGatheringMs }: Pace,
): (input: Input) => Promise<Output> {
  const waiting: Job<Input, Output>[] = [];
  let running = 0;

  async function answer(group: Job<Input, Output>[]): Promise<void> {
    const outputs = await serve(group.map(({ input }) => input));
    group.forEach((job, index) => job.resolve(outputs[index] as Output));
  }

  async function settle(group: Job<Input, Output>[]): Promise<void> {
    try {
      await answer(group);
    } catch (error) {
      for (const job of group) {
        if (isOutage(error)) job.reject(error);
        else await answer([job]).catch(job.reject);
      }
    }
  }

  /** Lets in the calls that are already on their way, but never idles for one. */
  async function letIn(): Promise<void> {
    const end = performance.now() + mostGatheringMs;
    let before: number;
    do {
      before = waiting.length;
      await nextTurn();
      // A request takes one turn to be read, and one to have its session checked.
      if (performance.now() < end) await nextTurn();
    } while (waiting.length > before && waiting.length < LARGEST_GROUP && performance.now() < end);
  }

  async function drain(): Promise<void> {
    running++;
    while (waiting.length > 0) {
      await letIn();
      if (waiting.length > 0) await settle(waiting.splice(0, LARGEST_GROUP));
    }
    running--;
  }

  return (input) =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (waiting.length === 1 && running < groupsAtOnce) void drain();
    });
}
