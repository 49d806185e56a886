import { MAX_QTY } from '../limits';
import { asGtin14 } from './gtin';

export interface Gs1Reading {
  gtin: string;
  qty?: number;
}

type Element = readonly [identifier: string, value: string];

// Keyboard scanners cannot type the group separator, so they are often set to spell it.
const SEPARATOR = /\u001d|\u241d|<GS>|\{GS\}/i;

/** The whole length of the elements that need no separator, by their first two digits. */
function fixedLength(prefix: number): number | undefined {
  if (prefix === 0) return 20;
  if (prefix <= 3 || prefix === 41) return 16;
  if (prefix === 4) return 18;
  if (prefix >= 11 && prefix <= 19) return 8;
  if (prefix === 20) return 4;
  return prefix >= 31 && prefix <= 36 ? 10 : undefined;
}

const isCount = (identifier: string): boolean => identifier === '30' || identifier === '37';

// With its separator lost, a count of 5 and lot 7 would read as a count of 5107.
const COUNT_THEN_LOT_OR_SERIAL = /^0*[1-9]\d*(10|21)\d+$/;

function elementString(code: string): Element[] {
  const runs = code.split(SEPARATOR).filter(Boolean);
  const elements: Element[] = [];
  for (let rest of runs) {
    while (/^\d\d/.test(rest)) {
      const identifier = rest.slice(0, 2);
      const length = fixedLength(Number(identifier)) ?? rest.length;
      const value = rest.slice(2, length);
      const doubtful = runs.length === 1 && isCount(identifier) && COUNT_THEN_LOT_OR_SERIAL.test(value);
      if (!doubtful) elements.push([identifier, value]);
      rest = rest.slice(length);
    }
  }
  return elements;
}

function pairs(code: string, pattern: RegExp): Element[] {
  return [...code.matchAll(pattern)].map(([, identifier = '', value = '']) => [identifier, value.trim()]);
}

function elementsOf(code: string): Element[] {
  if (/^https?:\/\//i.test(code)) {
    return [...pairs(code, /\/(01)\/(\d{8,14})(?=[/?#]|$)/g), ...pairs(code, /[?&](\d+)=([^&#]*)/g)];
  }
  return code.startsWith('(') ? pairs(code, /\((\d{2,4})\)([^(]*)/g) : elementString(code);
}

/** Every trade item that a GS1 element string or Digital Link names, with its count where that is certain. */
export function readGs1(code: string): Gs1Reading[] {
  const elements = elementsOf(code);
  const counts = new Set(elements.filter(([identifier]) => isCount(identifier)).map(([, value]) => value));
  const [count = ''] = counts;
  const qty = counts.size === 1 && /^\d{1,8}$/.test(count) ? Number(count) : 0;
  const named = elements.filter(([identifier]) => identifier === '01' || identifier === '02');
  return named.flatMap(([identifier, value]) => {
    const gtin = asGtin14(value);
    if (!gtin) return [];
    // Where a label names both a carton (01) and its contents (02), the count is of the contents.
    const counted = qty >= 1 && qty <= MAX_QTY && (named.length === 1 || identifier === '02');
    return [counted ? { gtin, qty } : { gtin }];
  });
}
