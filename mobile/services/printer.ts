import type { PaperLayout } from '@fieldops/domain/api/labels';
import { printAsync } from 'expo-print';

const POINTS_PER_MM = 72 / 25.4;

export async function printPage(loadHtml: () => Promise<string>, paper: PaperLayout): Promise<void> {
  const html = await loadHtml();
  const [width, height] = [Math.round(paper.width * POINTS_PER_MM), Math.round(paper.height * POINTS_PER_MM)];
  await printAsync({ html, width, height }).catch((error: Error) => {
    // iOS reports a dismissed dialog as a failure.
    if (!/did not complete/i.test(error.message)) throw error;
  });
}
