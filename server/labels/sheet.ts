import { setImmediate } from 'node:timers/promises';
import type { PaperLayout } from '@fieldops/domain/api/labels';
import { inChunks } from '../db/prepared';
import type { Label } from './selection';
import { symbolFor } from './symbol';

const LONGEST_LARGE_TITLE = 12;

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function stylesFor({ width, height, margin, columns, rows }: PaperLayout): string {
  // A hair short of the paper, so that rounding never spills a blank page.
  return `
@page { size: ${width}mm ${height}mm; margin: 0 }
* { box-sizing: border-box; margin: 0 }
body { background: #fff; color: #000; font-family: system-ui, sans-serif }
section { width: ${width}mm; height: ${height - 0.5}mm; padding: ${margin}mm; display: grid;
  grid-template: repeat(${rows}, minmax(0, 1fr)) / repeat(${columns}, minmax(0, 1fr)) }
section + section { break-before: page }
article { display: flex; align-items: center; justify-content: center; gap: 2mm; padding: 3mm; overflow: hidden;
  overflow-wrap: anywhere; ${margin ? 'border: 0.1mm dashed #bbb' : ''} }
svg { flex: none }
.bars { flex-direction: column; text-align: center }
.bars svg { width: 100%; height: 18mm }
.square svg { width: 36mm; height: 36mm }
h2 { font-size: 9mm; line-height: 1.1 }
h2.long, .square h2 { font-size: 4.5mm }
p { font-size: 3.2mm; line-height: 4mm; max-height: 8mm; overflow: hidden }
.square p { max-height: 20mm }`;
}

async function labelHtml({ title, detail, barcode }: Label): Promise<string> {
  const { svg, shape } = await symbolFor(barcode);
  const size = title.length > LONGEST_LARGE_TITLE ? 'long' : 'short';
  return `<article class="${shape}">${svg}<div><h2 class="${size}">${escaped(title)}</h2><p>${escaped(detail)}</p></div></article>`;
}

export async function labelSheet(labels: Label[], paper: PaperLayout): Promise<string> {
  const pages: string[] = [];
  for (const page of inChunks(labels, paper.columns * paper.rows)) {
    pages.push(`<section>${(await Promise.all(page.map(labelHtml))).join('')}</section>`);
    // Drawing is slow enough to hold up other people's moves.
    await setImmediate();
  }
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Labels</title>
<style>${stylesFor(paper)}</style></head><body>${pages.join('')}</body></html>`;
}
