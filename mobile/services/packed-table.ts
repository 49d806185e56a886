/** How a value goes into JSON, and comes back. */
export interface Packing<Value> {
  store(value: Value): unknown;
  revive(stored: never, key: string): Value;
}

const AS_IT_IS = { store: (value: unknown): unknown => value, revive: (stored: never): never => stored };

/**
 * A map kept as sorted lines of text, `key<tab>value`, both in JSON. A row is found by bisection and parsed when it is
 * first asked for, so a table of any size is ready as soon as its text is read. The format is stored on phones.
 */
export class PackedTable<Value> {
  private readonly parsed = new Map<string, Value>();
  /** Undefined stands for a removed row. */
  private readonly changed = new Map<string, Value | undefined>();

  constructor(
    private readonly text: string = '',
    private readonly packing: Packing<Value> = AS_IT_IS,
  ) {}

  get(key: string): Value | undefined {
    if (this.changed.has(key)) return this.changed.get(key);
    if (this.text === '') return undefined;
    if (this.parsed.has(key)) return this.parsed.get(key);
    const label = labelOf(key);
    const start = this.seek(label);
    if (!this.text.startsWith(label, start)) return undefined;
    return this.parse(key, this.text.slice(start + label.length, this.endOfLine(start)));
  }

  set(key: string, value: Value | undefined): void {
    this.changed.set(key, value);
  }

  /** The row to change in place, or a new one. */
  edit(key: string, create: () => Value): Value {
    let value = this.changed.get(key);
    if (value === undefined) this.changed.set(key, (value = this.get(key) ?? create()));
    return value;
  }

  values(): Value[] {
    const stored = this.text.split('\n').flatMap((line) => {
      const tab = line.indexOf('\t');
      if (tab < 0) return [];
      const key: string = JSON.parse(line.slice(0, tab));
      return this.changed.has(key) ? [] : [this.parsed.get(key) ?? this.parse(key, line.slice(tab + 1))];
    });
    return [...stored, ...this.changed.values()].filter((value) => value !== undefined);
  }

  /** The keys of every row that holds this string, among some that do not. Searching the text spares an index. */
  keysThatMayHold(wanted: string): string[] {
    const [keys, json] = [[...this.changed.keys()], JSON.stringify(wanted)];
    for (let at = this.text.indexOf(json); at >= 0; at = this.text.indexOf(json, this.endOfLine(at))) {
      const start = this.text.lastIndexOf('\n', at) + 1;
      keys.push(JSON.parse(this.text.slice(start, this.text.indexOf('\t', start))));
    }
    return keys;
  }

  /** The text with every change in it. */
  pack(): string {
    if (this.changed.size === 0) return this.text;
    const lines = Array.from(this.changed, ([key, value]) => this.lineOf(key, value));
    const parts: string[] = [];
    let copied = 0;
    for (const line of lines.sort()) {
      if (copied < this.text.length) {
        const label = line.slice(0, line.indexOf('\t') + 1);
        const start = this.seek(label);
        parts.push(this.text.slice(copied, start));
        copied = this.text.startsWith(label, start) ? this.endOfLine(start) : start;
      }
      if (line.endsWith('\n')) parts.push(line);
    }
    parts.push(this.text.slice(copied));
    return parts.join('');
  }

  /** A removed row is its label alone. Joined strings sort faster than added ones, which the engine keeps in pieces. */
  private lineOf(key: string, value: Value | undefined): string {
    return value === undefined
      ? labelOf(key)
      : [labelOf(key), JSON.stringify(this.packing.store(value)), '\n'].join('');
  }

  private parse(key: string, json: string): Value {
    const value = this.packing.revive(JSON.parse(json) as never, key);
    this.parsed.set(key, value);
    return value;
  }

  private endOfLine(at: number): number {
    return this.text.indexOf('\n', at) + 1;
  }

  /** Where the line with this label starts, or would. */
  private seek(label: string): number {
    let low = 0;
    let high = this.text.length;
    while (low < high) {
      const start = this.text.lastIndexOf('\n', ((low + high) >>> 1) - 1) + 1;
      if (this.text.slice(start, start + label.length) < label) low = this.endOfLine(start);
      else high = start;
    }
    return low;
  }
}

/** JSON leaves no tab or line break in a key, and no key that is the start of another. */
function labelOf(key: string): string {
  return `${JSON.stringify(key)}\t`;
}
