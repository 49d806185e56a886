import { type Cursors, type Delta, MAX_ASKED_OUTCOMES, type Pool, syncApi, type Work } from '@fieldops/domain/api/sync';
import type { Outcome } from '@fieldops/domain/changes/change';
import type { Call } from './api';
import { rowsIn, slicesOf } from './deltas';
import { SiteCopy } from './site-copy';
import { readJson, type Shelf } from './storage-ports';

interface Files {
  /** Every file of the copy: the packed tables, and then the deltas since, oldest first. */
  pages: string[];
  /** By table name. The first release had none, and kept only deltas. */
  tables?: Record<string, { page: string; length: number }>;
}

/** Written after its files, in one write: a pull is on disk whole, with its outcomes, or not at all. */
interface Head extends Files {
  cursors: Cursors;
  work?: Work;
  pool?: Pool;
  outcomes: Outcome[];
}

/** How far a pull of many pages has got. The server counts a site's rows only once the catalog has come. */
export interface Progress {
  of: 'catalog' | 'stock';
  done: number;
  total: number;
}

interface Fetched {
  head: Head;
  /** Where the server said to start over: a new copy, which holds every page but those in `deltas`. */
  restarted?: SiteCopy;
  deltas: Delta[];
}

/** Stores a new file, and gives its name. */
type Write = (text: string, extension: string) => Promise<string>;

const EMPTY: Head = { cursors: { epoch: '', items: 0, sites: {} }, pages: [], outcomes: [] };
// Deltas are read and applied at every start, so there is a limit to their files and to their rows.
const MOST_DELTA_PAGES = 50;
const MOST_DELTA_ROWS = 2000;
const ROWS_BETWEEN_PAUSES = 200;

const tablePages = ({ tables = {} }: Files): string[] => Object.values(tables).map(({ page }) => page);
const deltaPages = (files: Files): string[] => files.pages.filter((page) => !tablePages(files).includes(page));

/** The server's last word, in memory and on disk. */
export class Mirror {
  head = EMPTY;
  copy = new SiteCopy();
  /** What the copy holds beyond its packed tables. */
  private deltas: Delta[] = [];

  constructor(
    private readonly key: string,
    private readonly records: Shelf,
    private readonly files: Shelf,
    private readonly newId: () => string,
  ) {}

  async load(): Promise<void> {
    const head = (await readJson<Head>(this.records, this.key)) ?? EMPTY;
    const texts: Record<string, string> = {};
    const readTables = Object.entries(head.tables ?? {}).map(async ([name, { page, length }]) => {
      const text = await this.files.read(page).catch(() => null);
      texts[name] = text ?? '';
      return text?.length === length;
    });
    const [whole, pages] = await Promise.all([
      Promise.all(readTables),
      Promise.all(deltaPages(head).map((page) => readJson<Delta[]>(this.files, page).catch(() => undefined))),
    ]);
    // A damaged copy is simply fetched again.
    const sound = whole.every(Boolean) && pages.every((page) => page !== undefined);
    this.head = sound ? head : { ...head, cursors: EMPTY.cursors };
    if (!sound) return;
    [this.copy, this.deltas] = [new SiteCopy(texts), pages.flat()];
    for (const delta of this.deltas) this.copy.apply(delta);
  }

  /** `show` runs in the same tick as the new copy takes effect. Returns whether anything changed. */
  async pull(
    call: Call,
    changeIds: string[],
    show: (outcomes: Outcome[]) => void,
    onProgress: (progress: Progress) => void = () => undefined,
  ): Promise<boolean> {
    const { head, deltas, restarted } = await this.fetch(call, changeIds, onProgress);
    const repack = restarted || rowsIn(this.deltas) + rowsIn(deltas) > MOST_DELTA_ROWS;
    const sameCursors = JSON.stringify(head.cursors) === JSON.stringify(this.head.cursors);
    const sameWork = head.work === this.head.work && head.pool === this.head.pool;
    if (!repack && sameCursors && sameWork && head.outcomes.length === 0) return false;

    const newSite = Object.keys(head.cursors.sites).some((id) => !(id in this.head.cursors.sites));
    const fresh = newSite || rowsIn(deltas) > 0 ? deltas : [];
    const written: string[] = [];
    const write: Write = async (text, extension) => {
      const page = `copy-${this.newId()}.${extension}`;
      written.push(page);
      await this.files.write(page, text);
      return page;
    };
    let saved: Files & { copy?: SiteCopy };
    try {
      saved = await (repack ? this.writeTables(write, fresh, restarted) : this.writeDeltas(write, fresh));
      await this.records.write(this.key, JSON.stringify({ ...head, pages: saved.pages, tables: saved.tables }));
    } catch (error) {
      // Each try would otherwise leave more files on a disk that is already full.
      for (const page of written) await this.files.remove(page);
      throw error;
    }
    const [old, { pages, tables, copy }] = [this.head.pages, saved];
    this.head = { ...head, pages, tables };
    [this.copy, this.deltas] = copy ? [copy, []] : [this.copy, [...this.deltas, ...fresh]];
    if (!copy) for (const delta of fresh) this.copy.apply(delta);
    show(head.outcomes);
    for (const page of old) if (!pages.includes(page)) await this.files.remove(page);
    return true;
  }

  private async fetch(call: Call, changeIds: string[], onProgress: (progress: Progress) => void): Promise<Fetched> {
    let head = this.head;
    let deltas: Delta[] = [];
    let restarted: SiteCopy | undefined;
    let progress: Progress | undefined;
    for (let more = true; more;) {
      const sites = Object.fromEntries((head.work?.sites ?? []).map(({ id }) => [id, head.cursors.sites[id] ?? 0]));
      const body = {
        cursors: { ...head.cursors, sites },
        workTag: head.work?.tag,
        poolTag: head.pool?.tag,
        changeIds: changeIds.slice(0, MAX_ASKED_OUTCOMES),
      };
      // A new copy takes in each page while the server prepares the next.
      const [answer] = await Promise.all([call(syncApi.pull, { body }), restarted && this.fill(restarted, deltas)]);
      const { cursors, delta, outcomes, remaining, work = head.work, pool = head.pool } = answer;
      if (answer.reset) restarted = new SiteCopy();
      deltas = restarted ? [delta] : [...deltas, delta];
      head = { ...head, cursors, outcomes, work, pool };
      more = remaining > 0 || (work?.sites ?? []).some(({ id }) => !(id in cursors.sites));
      if (remaining > 0 || (progress && rowsIn([delta]) > 0)) {
        const of = delta.sites.length > 0 ? 'stock' : 'catalog';
        const done = (progress?.of === of ? progress.done : 0) + rowsIn([delta]);
        onProgress((progress = { of, done, total: done + remaining }));
      }
    }
    return { head, deltas, restarted };
  }

  /** Many rows wait for a request to leave, and with work on the screen, scans get their turn between slices. */
  private async fill(copy: SiteCopy, deltas: Delta[]): Promise<void> {
    const many = rowsIn(deltas) > MOST_DELTA_ROWS;
    for (const slices of many && this.head.work ? slicesOf(deltas, ROWS_BETWEEN_PAUSES) : [deltas]) {
      if (many) await new Promise((resolve) => setTimeout(resolve));
      for (const delta of slices) copy.apply(delta);
    }
  }

  private async writeDeltas(write: Write, fresh: Delta[]): Promise<Files> {
    const { pages, tables } = this.head;
    if (fresh.length === 0) return { pages, tables };
    const [kept, deltas] =
      deltaPages(this.head).length < MOST_DELTA_PAGES
        ? [pages, fresh]
        : [tablePages(this.head), [...this.deltas, ...fresh]];
    return { pages: [...kept, await write(JSON.stringify(deltas), 'json')], tables };
  }

  /** Builds the next copy beside the one in use, and writes the tables that differ. */
  private async writeTables(write: Write, fresh: Delta[], restarted?: SiteCopy): Promise<Files & { copy: SiteCopy }> {
    const next = restarted ?? new SiteCopy(this.copy.texts);
    await this.fill(next, restarted ? fresh : [...this.deltas, ...fresh]);
    const texts: Record<string, string> = {};
    const tables: Files['tables'] = {};
    for (const [name, text] of next.pack()) {
      const standing = text === next.texts[name] ? this.head.tables?.[name] : undefined;
      tables[name] = standing ?? { page: await write(text, 'txt'), length: text.length };
      texts[name] = text;
    }
    return { pages: tablePages({ pages: [], tables }), tables, copy: new SiteCopy(texts) };
  }

  async erase(): Promise<void> {
    await this.records.remove(this.key);
    for (const name of this.head.pages) await this.files.remove(name);
  }
}
