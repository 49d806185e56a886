import { setImmediate as nextTurn } from 'node:timers/promises';

export const SLICE_ROWS = 2000;

/** A loop that lets other requests be served between its slices. */
export async function eachInSlices<Each>(
  all: Iterable<Each>,
  visit: (each: Each, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const each of all) {
    visit(each, index);
    if (++index % SLICE_ROWS === 0) await nextTurn();
  }
}

/** Reads a table in pages of `SLICE_ROWS`, holding the database for no longer than one page. */
export async function* pages<Row>(readAfter: (last: Row | undefined) => Promise<Row[]>): AsyncGenerator<Row[]> {
  for (let page = await readAfter(undefined); page.length > 0; page = await readAfter(page.at(-1))) {
    yield page;
    if (page.length < SLICE_ROWS) return;
    await nextTurn();
  }
}
