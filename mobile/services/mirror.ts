import { type Cursors, type Delta, MAX_ASKED_OUTCOMES, type Pool, syncApi, type Work } from '@fieldops/domain/api/sync';
import type { Outcome } from '@fieldops/domain/changes/change';
import type { Call } from './api';
import { SiteCopy } from './site-copy';
import { readJson, type Shelf } from './storage-ports';

/** Written after its pages, in one write: a pull is on disk whole, with its outcomes, or not at all. */
interface Head {
  cursors: Cursors;
  pages: string[];
  work?: Work;
  pool?: Pool;
  outcomes: Outcome[];
}

const EMPTY: Head = { cursors: { epoch: '', items: 0, sites: {} }, pages: [], outcomes: [] };
const MOST_PAGES = 100;

function hasRows({ items, removedItemIds, sites }: Delta): boolean {
  const siteRows = sites.some(
    (site) => site.locations.length + site.removedLocationIds.length + site.levels.length + site.claims.length > 0,
  );
  return siteRows || items.length + removedItemIds.length > 0;
}

/** The server's last word, in memory and on disk. */
export class Mirror {
  head = EMPTY;
  copy = new SiteCopy();

  constructor(
    private readonly key: string,
    private readonly records: Shelf,
    private readonly files: Shelf,
    private readonly newId: () => string,
  ) {}

  async load(): Promise<void> {
    const head = (await readJson<Head>(this.records, this.key)) ?? EMPTY;
    const pages = await Promise.all(
      head.pages.map((name) => readJson<Delta[]>(this.files, name).catch(() => undefined)),
    );
    // A damaged copy is simply fetched again.
    const sound = pages.every((page) => page !== undefined);
    if (sound) for (const delta of pages.flat()) this.copy.apply(delta);
    this.head = sound ? head : { ...head, cursors: EMPTY.cursors };
  }

  /** `show` runs in the same tick as the new copy takes effect. Returns whether anything changed. */
  async pull(call: Call, changeIds: string[], show: (outcomes: Outcome[]) => void): Promise<boolean> {
    let head = this.head;
    let deltas: Delta[] = [];
    let reset = false;
    for (let more = true; more;) {
      const sites = Object.fromEntries((head.work?.sites ?? []).map(({ id }) => [id, head.cursors.sites[id] ?? 0]));
      const body = {
        cursors: { ...head.cursors, sites },
        workTag: head.work?.tag,
        poolTag: head.pool?.tag,
        changeIds: changeIds.slice(0, MAX_ASKED_OUTCOMES),
      };
      const {
        cursors,
        delta,
        outcomes,
        work = head.work,
        pool = head.pool,
        ...answer
      } = await call(syncApi.pull, { body });
      reset ||= answer.reset;
      deltas = answer.reset ? [delta] : [...deltas, delta];
      head = { ...head, cursors, outcomes, work, pool };
      more = answer.remaining > 0 || (work?.sites ?? []).some(({ id }) => !(id in cursors.sites));
    }
    const sameCursors = JSON.stringify(head.cursors) === JSON.stringify(this.head.cursors);
    if (
      !reset &&
      sameCursors &&
      head.work === this.head.work &&
      head.pool === this.head.pool &&
      head.outcomes.length === 0
    )
      return false;

    const old = this.head.pages;
    const compact = !reset && old.length >= MOST_PAGES;
    const newSite = Object.keys(head.cursors.sites).some((id) => !(id in this.head.cursors.sites));
    const pages = reset || compact ? [] : [...old];
    const page = compact || newSite || deltas.some(hasRows) ? `copy-${this.newId()}.json` : undefined;
    if (page) pages.push(page);
    try {
      if (page) await this.files.write(page, JSON.stringify(compact ? [this.copy.whole(), ...deltas] : deltas));
      await this.records.write(this.key, JSON.stringify({ ...head, pages }));
    } catch (error) {
      // Each try would otherwise leave one more file on a disk that is already full.
      if (page) await this.files.remove(page);
      throw error;
    }
    this.head = { ...head, pages };
    if (reset) this.copy = new SiteCopy();
    for (const delta of deltas) this.copy.apply(delta);
    show(head.outcomes);
    for (const name of old) if (!pages.includes(name)) await this.files.remove(name);
    return true;
  }

  async erase(): Promise<void> {
    await this.records.remove(this.key);
    for (const name of this.head.pages) await this.files.remove(name);
  }
}
