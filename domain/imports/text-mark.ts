// A spreadsheet runs some text as a formula, and rewrites other text as a number or a date. An export
// marks such text with a leading apostrophe, and an import takes that mark off again.

const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(r?uary|ch|il|e|y|ust|t|t?ember|ober)?';
const SAFE_INTEGER = /^(0|[1-9]\d{0,10})$/;
const AT_RISK = [
  /^[=+\-@#\t\r\n＝＋－＠]/,
  /^[($€£.]?\d[\d\s.,:/%)-]*(e[+-]?\d+|[ap]m?)?$/i,
  new RegExp(`^(\\d+[-/ ]?${MONTH}([-/ ]?\\d+)?|${MONTH}[-/ ]?\\d[-/ \\d]*)$`, 'i'),
  /^(true|false)$/i,
];

/** What a quotation mark that was never closed leaves: it, and the lines that it swallowed. */
export const RUNAWAY_QUOTE = /^"[^\r\n]*[\r\n]/;

/** Text pasted from the web or saved on a Mac looks like typed text, and must be found as such. */
export function asTyped(text: string): string {
  return text
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[\u200b\ufeff]/g, '')
    .normalize()
    .trim();
}

/** Text that already starts with marks gets one more, so that taking one off gives it back. */
function needsMark(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  if (asTyped(text) !== text.trim()) return true;
  return !SAFE_INTEGER.test(text) && (AT_RISK.some((pattern) => pattern.test(bare)) || RUNAWAY_QUOTE.test(bare));
}

export function markAsText(text: string): string {
  return needsMark(text) ? `'${text}` : text;
}

/** The text under our mark, or under the `="…"` with which other programs mark it. */
export function markedText(cell: string): string | undefined {
  if (cell.startsWith("'") && needsMark(cell)) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1];
}
